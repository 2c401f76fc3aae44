import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { MIN_TARGET_SIZE } from '@/theme/spacing';

import type { SliderProps } from './Slider.types';

export function Slider({ label, value, min, max, step = 1, onChange }: SliderProps): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <NativeSlider
      accessibilityLabel={label}
      tapToSeek
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={Platform.select({ android: colors.primary })}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
