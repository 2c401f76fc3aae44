import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { TeacherAvatar } from '@/components/common/TeacherAvatar';
import { TrialBanner } from '@/components/subscription/TrialBanner';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

export function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const { displayName, email } = useTeacher();

  return (
    <Card style={styles.card}>
      <ListRow
        bold
        aria-label={`Profile, ${displayName}, ${email}`}
        title={displayName}
        subtitle={email}
        leading={<TeacherAvatar displayName={displayName} size={48} />}
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}
      />
      <TrialBanner attached />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { paddingVertical: spacing.md },
});
