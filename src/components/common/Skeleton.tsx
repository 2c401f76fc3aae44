import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

/** The loading state: one block for each card that is to come. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.column}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.surfaceMuted }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  block: { borderRadius: radius.lg },
});
