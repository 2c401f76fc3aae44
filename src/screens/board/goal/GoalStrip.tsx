import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Illustration } from '@/components/common/Illustration';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getGoalFraction, getGoalIllustration } from '@/domain/goal';
import type { Goal } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { GoalFigures } from './GoalFigures';
import { getGoalLabel } from './goalLabel';

export function GoalStrip({ goal, onPress }: { goal: Goal | null; onPress: () => void }): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <Touchable
      aria-label={getGoalLabel(goal)}
      onPress={onPress}
      style={[styles.strip, { backgroundColor: colors.primaryContainer }]}
    >
      <Illustration name={getGoalIllustration(goal)} width={44} />
      {goal ? (
        <View style={styles.progress}>
          <View style={styles.row}>
            <AppText bold numberOfLines={1} style={styles.fill}>
              {goal.name}
            </AppText>
            <GoalFigures goal={goal} />
          </View>
          <ProgressBar fraction={getGoalFraction(goal)} height={6} trackColor="surfaceRaised" />
        </View>
      ) : (
        <>
          <AppText bold color="primary" numberOfLines={1} style={styles.fill}>
            Set a class goal
          </AppText>
          <Icon name="add-circle-outline" color="primary" />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.inner,
    paddingRight: spacing.compact,
    borderRadius: radius.md,
  },
  progress: { flex: 1, gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
