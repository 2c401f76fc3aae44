import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Confetti } from '@/components/effects/Confetti';
import { CREATURE_IMAGES } from '@/constants/creatureImages';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import { radius } from '@/theme/radius';
import { NIGHT_FOREST } from '@/theme/sceneColors';

import { FittedParagraph } from '../common/FittedParagraph';
import { Forest } from '../common/Forest';
import { useHighlightColor } from '../common/useHighlightColor';

interface CurrentStepProps {
  size: Size;
  stepNumber: number;
  /** Undefined once all steps are done. */
  text: string | undefined;
}

export function CurrentStep({ size, stepNumber, text }: CurrentStepProps): ReactNode {
  const { colors } = useDesignTokens();
  const highlightColor = useHighlightColor();
  const { width, height } = size;
  const padding = height * 0.08;
  const circleSize = height * 0.18;
  const owlSize = height * 0.34;
  // The text ends above the owl.
  const textBox = { width: width - 2 * padding, height: height * 0.43 };

  return (
    <View style={[styles.card, size, { padding, gap: height * 0.03, backgroundColor: colors.inverseSurface }]}>
      <Forest width={width} height={height * 0.36} groundHeight={0} colors={NIGHT_FOREST} />
      <Image
        source={CREATURE_IMAGES.owl.vector}
        accessibilityLabel=""
        style={[styles.owl, { right: padding, width: owlSize, height: owlSize }]}
      />
      <View style={[styles.circle, { width: circleSize, height: circleSize, backgroundColor: highlightColor }]}>
        {text ? (
          <AppText color="inverseSurfaceDim" fontSize={circleSize * 0.58}>
            {stepNumber}
          </AppText>
        ) : (
          <Icon name="checkmark-sharp" size={circleSize * 0.65} color="inverseSurfaceDim" />
        )}
      </View>
      <FittedParagraph
        role="heading"
        aria-level={2}
        text={text ?? 'All done. Well done, everyone!'}
        box={textBox}
        maxFontSize={height * 0.17}
        color="onInverseSurface"
        align="auto"
      />
      {!text && <Confetti radius={width * 0.45} durationMs={1800} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, overflow: 'hidden' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  owl: { position: 'absolute', bottom: -2 },
});
