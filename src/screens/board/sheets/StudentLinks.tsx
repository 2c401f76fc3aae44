import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/theme/spacing';

const LINKS = [
  { label: 'Redeem', icon: 'gift-outline', routeName: 'Rewards' },
  { label: 'Report', icon: 'document-text-outline', routeName: 'StudentReport' },
  { label: 'Edit', icon: 'create-outline', routeName: 'StudentEditor' },
] as const;

interface StudentLinksProps {
  classId: string;
  studentId: string;
  onNavigate: () => void;
}

/** The footer of one student's award sheet. */
export function StudentLinks({ classId, studentId, onNavigate }: StudentLinksProps): ReactNode {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {LINKS.map(({ label, icon, routeName }) => (
        <Button
          key={label}
          variant="link"
          label={label}
          icon={icon}
          onPress={() => {
            onNavigate();
            navigation.navigate(routeName, { classId, studentId });
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
