import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useDesignTokens } from '@/context/AppearanceContext';
import { buildSectorPath, getPolarPoint } from '@/domain/tools/polarGeometry';
import { getSegmentAngle } from '@/domain/tools/wheel';
import type { AccentName } from '@/theme/accents';
import { SCENE_COLORS } from '@/theme/sceneColors';

import { useHighlightColor } from '../common/useHighlightColor';
import { RadialLabel, UprightLabel } from './wheelLabels';

const SEGMENT_ACCENTS: AccentName[] = ['green', 'blue', 'pink', 'teal', 'orange', 'purple'];
/** With more segments than this, a label only fits along the radius. */
const MAX_UPRIGHT_LABEL_COUNT = 8;
const STUD_POINTS = range(10, 360, 20).map((angle) => getPolarPoint(angle, 95.5));

/** The last segment touches the first, so it never takes the first one's colour. */
function getSegmentAccent(index: number, itemCount: number): AccentName {
  const accentIndex = index % SEGMENT_ACCENTS.length;
  return SEGMENT_ACCENTS[accentIndex === 0 && index === itemCount - 1 ? 2 : accentIndex] ?? 'green';
}

interface WheelFaceProps {
  diameter: number;
  items: string[];
  rotation: SharedValue<number>;
  winnerIndex: number | undefined;
}

/** The part of the wheel that turns. */
export function WheelFace({ diameter, items, rotation, winnerIndex }: WheelFaceProps): ReactNode {
  const { colors, accents, isDark, reducedStimulation } = useDesignTokens();
  const highlightColor = useHighlightColor();
  const segmentAngle = getSegmentAngle(items.length);
  const Label = items.length <= MAX_UPRIGHT_LABEL_COUNT ? UprightLabel : RadialLabel;
  const segments = items.map((text, index) => {
    const angle = index * segmentAngle;
    if (index === winnerIndex) return { text, angle, fill: highlightColor, color: SCENE_COLORS.onHighlight };
    const { tint, strong } = accents[getSegmentAccent(index, items.length)];
    // The dark theme's tints are too dim to tell apart from the back of a room.
    return isDark && !reducedStimulation
      ? { text, angle, fill: strong, color: tint }
      : { text, angle, fill: tint, color: strong };
  });

  return (
    <View style={styles.face}>
      <Svg width={diameter} height={diameter} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={100} fill={isDark ? colors.inverseSurfaceRaised : colors.inverseSurface} />
        {STUD_POINTS.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={1.6} fill={SCENE_COLORS.softHighlight} />
        ))}
        {segments.map(({ angle, fill }) => (
          <Path
            key={angle}
            d={buildSectorPath(angle, segmentAngle, 91)}
            fill={fill}
            stroke={colors.surface}
            strokeWidth={Math.min(segmentAngle / 16, 1.5)}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {segments.map(({ text, angle, color }) => (
        <Label key={angle} {...{ text, angle, color, segmentAngle, rotation }} radius={diameter / 2} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
