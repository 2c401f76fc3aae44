import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface ColourPickerProps<Value> {
  options: { value: Value; label: string; fill: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ColourPicker<Value>({ options, value, onChange }: ColourPickerProps<Value>): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.ring, option.value === value && [styles.selectedRing, { borderColor: colors.primary }]]}
        >
          <View style={[styles.swatch, { backgroundColor: option.fill, borderColor: colors.border }]}>
            {option.value === value && <CheckMark checked size={22} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  ring: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selectedRing: { borderWidth: 2 },
  swatch: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
