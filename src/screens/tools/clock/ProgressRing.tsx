import { range } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useDesignTokens } from '@/context/AppearanceContext';
import { getPolarPoint } from '@/domain/tools/polarGeometry';

import { useHighlightColor } from '../common/useHighlightColor';
import { ProgressMarker } from './ProgressMarker';

// Lengths are in a view box of 360 by 360, which leaves room for the marker outside the ring.
const VIEW_BOX_SIZE = 360;
const RING_RADIUS = 150;
const MARKER_SIZE = 58;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { r: RING_RADIUS, fill: 'none', strokeWidth: 18 };

const TICKS_PATH = range(60)
  .map((index) => {
    const outer = getPolarPoint(index * 6, 130);
    const inner = getPolarPoint(index * 6, index % 5 === 0 ? 120 : 126);
    return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
  })
  .join('');

interface ProgressRingProps extends PropsWithChildren {
  diameter: number;
  fraction: number;
  avatarId: string;
}

export function ProgressRing({ diameter, fraction, avatarId, children }: ProgressRingProps): ReactNode {
  const { colors } = useDesignTokens();
  const highlightColor = useHighlightColor();
  const scale = diameter / VIEW_BOX_SIZE;

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} viewBox="-180 -180 360 360" style={styles.drawing}>
        <Path
          d={TICKS_PATH}
          stroke={colors.onInverseSurfaceSecondary}
          strokeWidth={1.6}
          strokeLinecap="round"
          opacity={0.4}
        />
        <Circle {...RING} stroke={colors.inverseSurfaceRaised} />
        <Circle
          {...RING}
          stroke={highlightColor}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
          transform="rotate(-90)"
        />
      </Svg>
      {children}
      <ProgressMarker
        avatarId={avatarId}
        size={MARKER_SIZE * scale}
        offset={getPolarPoint(fraction * 360, RING_RADIUS * scale)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
