import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import type { AccentName } from '@/theme/accents';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  accent?: AccentName;
  trackColor?: ColorName;
}

/** Decorative: the figure stands beside it as text. */
export function ProgressBar({
  fraction,
  height = 8,
  accent,
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  const backgroundColor = accent ? accents[accent].strong : colors.primary;

  return (
    <View style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
