import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getNotYetAwardedStudents } from '@/domain/students';
import type { Classroom } from '@/domain/types';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/spacing';

interface NotYetTodayCardProps {
  classroom: Classroom;
  onPress: () => void;
}

/** Renders nothing once every present student has had an individual award today. */
export function NotYetTodayCard({ classroom, onPress }: NotYetTodayCardProps): ReactNode {
  const { textScale } = useDesignTokens();
  const students = getNotYetAwardedStudents(classroom, useToday());
  if (students.length === 0) return null;
  const title = `${students.length} to notice today`;

  return (
    <Card aria-label={`${title}, show them on the board`} onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          No points of their own yet
        </AppText>
      </View>
      <AvatarStack students={students} size={36} maxCount={textScale > 1 ? 2 : 4} />
      <Icon name="chevron-forward" size={18} color="outline" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.compact },
  text: { flex: 1 },
});
