import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { STAGE_ILLUSTRATIONS } from '@/domain/goal';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

/** The goal's illustration at each stage of progress. */
export function GoalGrowthPreview(): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View style={[styles.row, { backgroundColor: colors.primaryContainer }]}>
      {STAGE_ILLUSTRATIONS.map((stage, index) => (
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
