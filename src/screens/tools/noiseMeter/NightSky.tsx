import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Size } from '@/domain/geometry';
import { SCENE_COLORS } from '@/theme/sceneColors';

/** Positions are fractions of the sky, clear of the title. */
const STARS = [
  { x: 0.06, y: 0.07, radius: 2 },
  { x: 0.94, y: 0.05, radius: 1.4 },
  { x: 0.95, y: 0.25, radius: 1.5 },
  { x: 0.1, y: 0.32, radius: 1.5 },
  { x: 0.25, y: 0.39, radius: 2 },
  { x: 0.4, y: 0.33, radius: 2.3 },
  { x: 0.69, y: 0.35, radius: 2.3 },
];
const MOON_PATH = 'M0-22A22 22 0 1 0 20 10A19 19 0 0 1 0-22Z';
const REFERENCE_SIZE = 360;

export function NightSky({ width, height }: Size): ReactNode {
  const scale = Math.min(width, height) / REFERENCE_SIZE;

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G fill={SCENE_COLORS.softHighlight}>
        {STARS.map(({ x, y, radius }) => (
          <Circle key={x} cx={x * width} cy={y * height} r={radius * scale} />
        ))}
        <Path d={MOON_PATH} transform={`translate(${width * 0.83} ${height * 0.34}) scale(${scale})`} />
      </G>
    </Svg>
  );
}
