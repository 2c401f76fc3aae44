import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/domain/geometry';
import { buildSectorPath } from '@/domain/tools/polarGeometry';
import { SCENE_COLORS } from '@/theme/sceneColors';

const RAY_ANGLE = 12;

interface RaysProps {
  size: Size;
  centre: { x: number; y: number };
}

export function Rays({ size: { width, height }, centre }: RaysProps): ReactNode {
  const path = range(0, 360, 2 * RAY_ANGLE)
    .map((angle) => buildSectorPath(angle, RAY_ANGLE, width + height))
    .join('');

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={path} fill={SCENE_COLORS.rays} transform={`translate(${centre.x} ${centre.y})`} />
    </Svg>
  );
}
