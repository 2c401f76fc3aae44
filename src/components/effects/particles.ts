import { range } from 'es-toolkit';
import { css, type CSSKeyframesRule } from 'react-native-reanimated';

import { CONFETTI_COLORS } from '@/theme/effects';

export const MAX_PARTICLE_COUNT = 22;
/** How far the outermost particle travels. */
export const BURST_RADIUS = 132;

/** Steps of this angle spread any prefix of the particles evenly around the circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FALL_DISTANCE = 26;

const STAR_PATH = 'M12 2.2l3 6.2 6.8 1-4.9 4.8 1.2 6.8-6.1-3.3L5.9 21l1.2-6.8-4.9-4.8 6.8-1z';
const LEAF_PATH = 'M12 1.5c7.5 6 7.5 15 0 21-7.5-6-7.5-15 0-21zM12 7v10';

type Transform = ({ translateX: number } | { translateY: number } | { rotate: string } | { scale: number })[];

export interface Particle {
  path: string;
  color: string;
  size: number;
  keyframes: CSSKeyframesRule;
}

function buildKeyframes(index: number): CSSKeyframesRule {
  const distance = BURST_RADIUS * (0.55 + 0.45 * (((index * 7) % 10) / 9));
  const x = Math.round(Math.cos(index * GOLDEN_ANGLE) * distance);
  const y = Math.round(Math.sin(index * GOLDEN_ANGLE) * distance * 0.8);
  const rotation = (index % 2 === 0 ? 1 : -1) * (70 + index * 9);
  const buildTransform = (progress: number, offsetY: number, scale: number): Transform => [
    { translateX: x * progress },
    { translateY: y * progress + offsetY },
    { rotate: `${rotation * progress}deg` },
    { scale },
  ];

  return css.keyframes({
    from: { opacity: 1, transform: buildTransform(0.15, 0, 0.3), animationTimingFunction: 'ease-out' },
    '45%': { opacity: 1, transform: buildTransform(0.9, -10, 1), animationTimingFunction: 'linear' },
    '72%': { opacity: 1, transform: buildTransform(0.97, -2, 1), animationTimingFunction: 'ease-in' },
    to: { opacity: 0, transform: buildTransform(1.05, FALL_DISTANCE, 0.7) },
  });
}

/** Built once: every burst reuses the same keyframes. */
export const PARTICLES: Particle[] = range(MAX_PARTICLE_COUNT).map((index) => {
  const isStar = index % 2 === 0;
  const leafColor = CONFETTI_COLORS.leaves[Math.floor(index / 2) % CONFETTI_COLORS.leaves.length];
  return {
    path: isStar ? STAR_PATH : LEAF_PATH,
    color: !isStar && leafColor ? leafColor : CONFETTI_COLORS.star,
    size: 18 + ((index * 5) % 4) * 3,
    keyframes: buildKeyframes(index),
  };
});
