import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { KeyframeView } from '@/components/effects/KeyframeView';
import type { IllustrationName } from '@/constants/illustrations';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import type { NoiseZone } from '@/domain/tools/noiseMonitor';
import { radius } from '@/theme/radius';
import { DAY_FOREST, NIGHT_FOREST, SCENE_COLORS } from '@/theme/sceneColors';

import { Forest } from '../common/Forest';
import { NightSky } from './NightSky';

const SCENES: Record<NoiseZone | 'off', { title: string; message: string; illustration: IllustrationName }> = {
  off: { title: 'Fox is resting', message: 'The microphone is off', illustration: 'noiseFoxAsleep' },
  quiet: { title: 'Lovely and quiet', message: 'Fox is fast asleep', illustration: 'noiseFoxAsleep' },
  nearThreshold: { title: 'Softly now', message: 'Fox is starting to stir', illustration: 'noiseFoxStirring' },
  tooLoud: { title: 'Oops, too loud!', message: 'Can we help Fox back to sleep?', illustration: 'noiseFoxAwake' },
};

const BREATHING_ANIMATION = {
  animationName: css.keyframes({ from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 1.045 }] } }),
  animationDuration: 2200,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

/** Only the quiet scene moves, so that shouting earns no livelier picture. */
export function NoiseScene({ zone, size }: { zone: NoiseZone | 'off'; size: Size }): ReactNode {
  const { colors, reducedMotion } = useDesignTokens();
  const { width, height } = size;
  const { title, message, illustration } = SCENES[zone];
  const isDay = zone === 'tooLoud';
  const forest = isDay ? DAY_FOREST : NIGHT_FOREST;
  const titleFontSize = Math.min(width * 0.095, height * 0.13);
  const textStyle = { color: isDay ? SCENE_COLORS.onHighlight : colors.onInverseSurface };

  return (
    <View style={[styles.scene, { backgroundColor: forest.sky, paddingVertical: height * 0.055 }]}>
      {!isDay && <NightSky width={width} height={height} />}
      <Forest width={width} height={height * 0.64} groundHeight={height * 0.17} colors={forest} />
      <View role="status" aria-live="polite">
        <AppText bold align="center" fontSize={titleFontSize} style={textStyle}>
          {title}
        </AppText>
        <AppText align="center" fontSize={Math.max(titleFontSize * 0.47, 14)} style={textStyle}>
          {message}
        </AppText>
      </View>
      <KeyframeView style={[styles.fox, zone === 'quiet' && !reducedMotion && BREATHING_ANIMATION]}>
        <Illustration name={illustration} width={Math.min(width * 0.84, height * 0.84)} />
      </KeyframeView>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  fox: { transformOrigin: 'bottom' },
});
