import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { StudentPointsSummary } from '@/components/students/StudentPointsSummary';
import type { Student } from '@/domain/types';
import { spacing } from '@/theme/spacing';

export function RedeemingStudentCard({ student }: { student: Student }): ReactNode {
  return (
    <Card style={styles.card}>
      <Avatar avatarId={student.avatarId} size={56} />
      <AppText variant={student.nickname.length > 8 ? 'label' : 'title'} style={styles.nickname}>
        {student.nickname}
      </AppText>
      <StudentPointsSummary student={student} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.compact },
  nickname: { flexGrow: 1, flexBasis: 72 },
});
