import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Illustration } from '@/components/common/Illustration';
import { ProgressBar } from '@/components/common/ProgressBar';
import { formatCount } from '@/domain/formatCount';
import { getGoalFraction, getGoalIllustration } from '@/domain/goal';
import type { Goal } from '@/domain/types';
import { spacing } from '@/theme/spacing';

export function GoalCard({ goal, onPress }: { goal: Goal | null; onPress: () => void }): ReactNode {
  const title = goal?.name ?? 'Set a class goal';
  const detail = goal
    ? `${goal.progressPoints} of ${formatCount(goal.targetPoints, 'point')}`
    : 'Something for everyone to work towards';

  return (
    <Card aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <Illustration name={getGoalIllustration(goal)} width={72} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {goal && <ProgressBar fraction={getGoalFraction(goal)} />}
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  text: { flex: 1, gap: spacing.inner },
});
