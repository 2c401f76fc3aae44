import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { shadows } from '@/theme/shadows';
import { MIN_TARGET_SIZE } from '@/theme/spacing';

import { ProgressBar } from './ProgressBar';
import type { SliderProps } from './Slider.types';

const THUMB_SIZE = 28;

/** A transparent range input over the drawn track: the community slider has no keyboard support on the web. */
export function Slider({ label, value, min, max, step = 1, onChange }: SliderProps): ReactNode {
  const { colors } = useDesignTokens();
  const [isFocusVisible, setIsFocusVisible] = useState(false);
  const fraction = (value - min) / (max - min);

  return (
    <View style={styles.slider}>
      <ProgressBar fraction={fraction} />
      <View
        style={[
          styles.thumb,
          { left: `${fraction * 100}%`, marginLeft: -fraction * THUMB_SIZE },
          { backgroundColor: colors.surfaceRaised, borderColor: colors.primary },
          isFocusVisible && [styles.focused, { outlineColor: colors.text }],
        ]}
      />
      <input
        type="range"
        aria-label={label}
        {...{ value, min, max, step }}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        onFocus={(event) => setIsFocusVisible(event.target.matches(':focus-visible'))}
        onBlur={() => setIsFocusVisible(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderRadius: radius.pill,
    boxShadow: shadows.thumb,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2 },
});
