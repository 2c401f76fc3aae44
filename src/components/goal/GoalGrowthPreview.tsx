import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const STAGES = ['goalStage1', 'goalStage2', 'goalStage3', 'goalStage4', 'goalStage5'] as const;

/** The goal's illustration at each stage of progress. */
export function GoalGrowthPreview(): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View style={[styles.row, { backgroundColor: colors.primaryContainer }]}>
      {STAGES.map((stage, index) => (
        <Illustration key={stage} name={stage} width={44 + index * 7} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
});
