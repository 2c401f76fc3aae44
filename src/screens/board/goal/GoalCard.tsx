import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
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

export function GoalCard({ goal, onPress }: { goal: Goal | null; onPress: () => void }): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <Touchable
      aria-label={getGoalLabel(goal)}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.row}>
        <Illustration name={getGoalIllustration(goal)} width={104} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {goal ? 'Class goal' : 'Grow an oak together'}
          </AppText>
          <AppText variant="title" color={goal ? 'text' : 'primary'} numberOfLines={2}>
            {goal?.name ?? 'Set a class goal'}
          </AppText>
          {goal && <GoalFigures large goal={goal} />}
        </View>
      </View>
      {goal && <ProgressBar fraction={getGoalFraction(goal)} trackColor="surfaceRaised" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
