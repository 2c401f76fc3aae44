import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDesignTokens } from '@/context/AppearanceContext';
import { CONFETTI_COLORS } from '@/theme/effects';

import { KeyframeView } from './KeyframeView';
import { BURST_RADIUS, MAX_PARTICLE_COUNT, PARTICLES } from './particles';

export const CONFETTI_DURATION_MS = 850;

interface ConfettiProps {
  /** The centre of the burst within the parent view. */
  x?: DimensionValue;
  y?: DimensionValue;
  /** Scales the particles together with their paths. */
  radius?: number;
  /** At most `MAX_PARTICLE_COUNT`. */
  particleCount?: number;
  durationMs?: number;
  delayMs?: number;
}

/**
 * One burst of stars and leaves, which plays on mount; change its `key` to replay it. It takes no space and no
 * touches, and renders nothing with reduced motion or in Calm mode.
 */
export function Confetti({
  x = '50%',
  y = '50%',
  radius = BURST_RADIUS,
  particleCount = MAX_PARTICLE_COUNT,
  durationMs = CONFETTI_DURATION_MS,
  delayMs = 0,
}: ConfettiProps): ReactNode {
  const { reducedMotion, reducedStimulation } = useDesignTokens();
  if (reducedMotion || reducedStimulation) return null;

  return (
    <View
      aria-hidden
      testID="confetti"
      style={[styles.origin, { left: x, top: y, transform: [{ scale: radius / BURST_RADIUS }] }]}
    >
      {PARTICLES.slice(0, particleCount).map(({ path, color, size, keyframes }, index) => (
        <KeyframeView
          key={index}
          style={[
            styles.particle,
            { left: -size / 2, top: -size / 2, width: size, height: size },
            { animationName: keyframes, animationDuration: durationMs, animationDelay: delayMs },
          ]}
        >
          <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path d={path} fill={color} stroke={CONFETTI_COLORS.outline} strokeWidth={1.3} strokeLinejoin="round" />
          </Svg>
        </KeyframeView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
  // Invisible before and after the animation.
  particle: { position: 'absolute', opacity: 0 },
});
