import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Confetti } from '@/components/effects/Confetti';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Rectangle, Size } from '@/domain/geometry';
import type { Student } from '@/domain/types';
import { radius } from '@/theme/radius';

import { FittedParagraph } from '../common/FittedParagraph';
import { Portrait } from './Portrait';
import { Rays } from './Rays';

const SIDE_BY_SIDE_ASPECT_RATIO = 1.45;

interface SceneLayout {
  diameter: number;
  centre: { x: number; y: number };
  textArea: Rectangle;
}

function getSceneLayout({ width, height }: Size): SceneLayout {
  if (width / height > SIDE_BY_SIDE_ASPECT_RATIO) {
    return {
      diameter: Math.min(width * 0.32, height * 0.72),
      centre: { x: width * 0.23, y: height / 2 },
      textArea: { left: width * 0.43, top: height * 0.15, width: width * 0.53, height: height * 0.7 },
    };
  }
  return {
    diameter: Math.min(width * 0.64, height * 0.5),
    centre: { x: width / 2, y: height * 0.37 },
    textArea: { left: width * 0.05, top: height * 0.64, width: width * 0.9, height: height * 0.32 },
  };
}

interface PickerSceneProps {
  size: Size;
  students: Student[];
  isPicking: boolean;
  winner: Student | undefined;
}

export function PickerScene({ size, ...portraitProps }: PickerSceneProps): ReactNode {
  const { colors } = useDesignTokens();
  const { isPicking, winner } = portraitProps;
  const { diameter, centre, textArea } = getSceneLayout(size);
  const nameBox = { width: textArea.width, height: textArea.height * 0.75 };
  const prompt = isPicking ? 'Who will it be?' : 'Whose turn is it?';

  return (
    <View style={[styles.scene, { backgroundColor: colors.inverseSurface }]}>
      <Rays size={size} centre={centre} />
      <View style={[styles.layer, { left: centre.x - diameter / 2, top: centre.y - diameter / 2 }]}>
        <Portrait diameter={diameter} {...portraitProps} />
      </View>
      <View style={[styles.layer, textArea]}>
        {winner && (
          <AppText color="onInverseSurfaceSecondary" fontSize={Math.max(diameter * 0.075, 14)}>
            It’s your turn,
          </AppText>
        )}
        <FittedParagraph
          role="heading"
          aria-level={2}
          text={winner?.nickname ?? prompt}
          box={nameBox}
          maxFontSize={diameter * (winner ? 0.38 : 0.16)}
          color="onInverseSurface"
        />
      </View>
      {winner && <Confetti x={centre.x} y={centre.y} radius={diameter * 0.95} durationMs={1800} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, borderRadius: radius.xl, overflow: 'hidden' },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
