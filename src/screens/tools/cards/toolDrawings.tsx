import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useDesignTokens } from '@/context/AppearanceContext';
import { buildSectorPath } from '@/domain/tools/polarGeometry';
import { ACCENT_NAMES } from '@/theme/accents';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/theme/typography';

interface DrawingProps {
  scale: number;
}

/** A canvas of 120 by 80 with the origin at its centre. */
function Canvas({ scale, children }: PropsWithChildren<DrawingProps>): ReactNode {
  return (
    <Svg width={120 * scale} height={80 * scale} viewBox="-60 -40 120 80">
      {children}
    </Svg>
  );
}

export function TimerDrawing({ scale }: DrawingProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  return (
    <Canvas scale={scale}>
      <Circle r={28} fill={colors.surface} stroke={accents.green.strong} strokeWidth={4} />
      <Path d="M0 0V-22A22 22 0 1 1 -19 11Z" fill={accents.green.strong} />
      <Circle r={5} fill={colors.points} />
    </Canvas>
  );
}

export function StepsDrawing({ scale }: DrawingProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  return (
    <Canvas scale={scale}>
      {[64, 48, 56].map((lineWidth, index) => {
        const [fill, numberColor] =
          index === 0 ? [accents.green.strong, colors.surface] : [colors.surface, accents.green.strong];
        return (
          <G key={lineWidth} transform={`translate(-36 ${(index - 1) * 23})`}>
            <Circle r={9.5} fill={fill} />
            <Text
              y={4.5}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.numeral}
              fontSize={TYPOGRAPHY.caption.fontSize}
              fill={numberColor}
            >
              {index + 1}
            </Text>
            <Rect x={17} y={-4} width={lineWidth} height={8} rx={4} fill={fill} />
          </G>
        );
      })}
    </Canvas>
  );
}

export function WheelDrawing({ scale }: DrawingProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  return (
    <Canvas scale={scale}>
      <Circle r={33} fill={colors.surface} />
      {ACCENT_NAMES.map((name, index) => (
        <Path
          key={name}
          d={buildSectorPath(index * 60, 60, 30)}
          fill={accents[name].dot}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
      <Circle r={7} fill={colors.surface} />
    </Canvas>
  );
}

export function DiceDrawing({ scale }: DrawingProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  const dice = [
    { transform: 'translate(-19 -3) rotate(-14)', face: accents.blue.strong, pip: colors.surface, hasFive: true },
    { transform: 'translate(20 4) rotate(12)', face: colors.surface, pip: accents.blue.strong, hasFive: false },
  ];
  return (
    <Canvas scale={scale}>
      {dice.map(({ transform, face, pip, hasFive }) => (
        <G key={transform} transform={transform}>
          <Rect x={-21} y={-21} width={42} height={42} rx={9} fill={face} />
          {[-10, 0, 10].map((offset) => (
            <G key={offset} fill={pip}>
              <Circle cx={offset} cy={offset} r={3.8} />
              {hasFive && <Circle cx={offset} cy={-offset} r={3.8} />}
            </G>
          ))}
        </G>
      ))}
    </Canvas>
  );
}
