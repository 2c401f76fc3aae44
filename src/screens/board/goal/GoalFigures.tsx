import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { isGoalReached } from '@/domain/goal';
import type { Goal } from '@/domain/types';
import { spacing } from '@/theme/spacing';

/** "340 of 500", or "Goal reached!". */
export function GoalFigures({ goal, large }: { goal: Goal; large?: boolean }): ReactNode {
  if (isGoalReached(goal)) {
    return (
      <AppText bold variant={large ? 'title' : 'body'} color="primary">
        Goal reached!
      </AppText>
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant={large ? 'headline' : 'body'} color="primary">
        {goal.progressPoints}
      </AppText>
      <AppText variant={large ? 'body' : 'caption'} color="textSecondary">{`of ${goal.targetPoints}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
