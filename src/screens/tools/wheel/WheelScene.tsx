import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Confetti } from '@/components/effects/Confetti';
import type { Size } from '@/domain/geometry';
import { spacing } from '@/theme/spacing';

import { FittedParagraph } from '../common/FittedParagraph';
import type { WheelSpin } from './useWheelSpin';
import { Wheel, WHEEL_HEIGHT_RATIO } from './Wheel';

const SIDE_BY_SIDE_ASPECT_RATIO = 1.25;

export interface WheelWording {
  prompt: string;
  /** The words before the winning item. */
  resultCaption: string;
}

interface WheelSceneProps extends WheelWording {
  size: Size;
  items: string[];
  spin: WheelSpin;
}

export function WheelScene({
  size: { width, height },
  items,
  spin,
  prompt,
  resultCaption,
}: WheelSceneProps): ReactNode {
  const isSideBySide = width / height > SIDE_BY_SIDE_ASPECT_RATIO;
  const wheelArea = isSideBySide ? { width: width * 0.58, height } : { width, height: height * 0.76 };
  const diameter = Math.min(wheelArea.width, wheelArea.height / WHEEL_HEIGHT_RATIO);
  const textArea = isSideBySide
    ? { width: Math.min(width - diameter - spacing.lg, diameter * 1.4), height }
    : { width, height: Math.min(height - diameter * WHEEL_HEIGHT_RATIO, diameter * 0.48) };
  const winner = spin.winnerIndex === undefined ? undefined : items[spin.winnerIndex];
  const maxFontSize = diameter * (isSideBySide ? 0.18 : 0.12);

  return (
    <View style={[styles.scene, isSideBySide && styles.sideBySide]}>
      <View style={[styles.text, textArea]}>
        {winner && (
          <AppText color="textSecondary" fontSize={Math.max(maxFontSize * 0.4, 16)}>
            {resultCaption}
          </AppText>
        )}
        <FittedParagraph
          role="heading"
          aria-level={2}
          text={winner ?? (spin.isSpinning ? 'Round it goes…' : prompt)}
          box={{ width: textArea.width, height: textArea.height * 0.72 }}
          maxFontSize={winner ? maxFontSize : maxFontSize * 0.75}
        />
        {winner && <Confetti radius={textArea.width * 0.5} durationMs={1800} />}
      </View>
      <Wheel diameter={diameter} items={items} spin={spin} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sideBySide: { flexDirection: 'row-reverse', gap: spacing.lg },
  text: { alignItems: 'center', justifyContent: 'center', zIndex: 1 },
});
