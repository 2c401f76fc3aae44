import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { spacing } from '@/theme/spacing';

import { formatAttendance, type Attendance } from '../useAttendance';

/** The middle of the wide board's header while no banner needs it. */
export function ClassroomShortcuts({ classId, attendance }: { classId: string; attendance: Attendance }): ReactNode {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <AppText color="textSecondary" numberOfLines={2} style={styles.summary}>
        {formatAttendance(attendance)}
      </AppText>
      <Button
        small
        variant="outline"
        icon="bar-chart-outline"
        label="Stats"
        onPress={() => navigation.navigate('Stats', { classId })}
      />
      <Button
        small
        variant="outline"
        icon="easel-outline"
        label="Present"
        onPress={() => navigation.navigate('Present', { classId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
