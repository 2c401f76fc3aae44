import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { shadows } from '@/theme/shadows';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceRaised, boxShadow: shadows.segment },
              ]}
            >
              <AppText bold variant="caption" align="center" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.xl },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: spacing.xs, borderRadius: radius.xl },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radius.xl },
});
