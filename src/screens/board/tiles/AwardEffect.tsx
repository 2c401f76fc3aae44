import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Confetti, CONFETTI_DURATION_MS } from '@/components/effects/Confetti';
import { KeyframeView } from '@/components/effects/KeyframeView';
import { useDesignTokens } from '@/context/AppearanceContext';
import { LIGHT_COLORS } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { TYPOGRAPHY } from '@/theme/typography';

export interface ActiveEffect {
  batchId: string;
  /** `tint` only highlights the tiles: it is for reduced motion and Calm mode. */
  kind: 'individual' | 'batch' | 'quick' | 'tint';
  studentIds: string[];
  points: number;
  /** The effect's centre within the tile area. */
  x: number;
  y: number;
}

const BUBBLE_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 0 }, { rotate: '0deg' }, { scale: 0.4 }] },
  '22%': { opacity: 1, transform: [{ translateY: -26 }, { rotate: '-7deg' }, { scale: 1.1 }] },
  '75%': { opacity: 1, transform: [{ translateY: -30 }, { rotate: '-6deg' }, { scale: 1 }] },
  to: { opacity: 0, transform: [{ translateY: -46 }, { rotate: '-6deg' }, { scale: 0.9 }] },
});

/** The confetti and the "+2" of one award, drawn over the tiles. */
export function AwardEffect({ effect: { kind, points, x, y } }: { effect: ActiveEffect }): ReactNode {
  const { colors } = useDesignTokens();

  if (kind === 'tint') return null;
  if (kind === 'quick') return <Confetti x={x} y={y} radius={108} particleCount={9} />;

  return (
    <View aria-hidden style={[styles.origin, { left: x, top: y }, kind === 'batch' && styles.large]}>
      <Confetti />
      <KeyframeView
        style={[
          styles.bubble,
          { backgroundColor: colors.inverseSurface, borderColor: colors.onInverseSurface },
          { animationName: BUBBLE_KEYFRAMES, animationDuration: CONFETTI_DURATION_MS },
        ]}
      >
        <AppText fontSize={TYPOGRAPHY.display.fontSize} style={styles.points}>{`+${points}`}</AppText>
      </KeyframeView>
    </View>
  );
}

const ORIGIN_SIZE = 120;

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: ORIGIN_SIZE,
    height: ORIGIN_SIZE,
    marginLeft: -ORIGIN_SIZE / 2,
    marginTop: -ORIGIN_SIZE / 2,
    pointerEvents: 'none',
  },
  large: { transform: [{ scale: 1.5 }] },
  // Invisible after the animation.
  bubble: {
    paddingHorizontal: spacing.compact,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
    opacity: 0,
  },
  points: { color: LIGHT_COLORS.points },
});
