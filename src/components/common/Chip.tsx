import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import type { AccentName } from '@/theme/accents';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Makes the chip a radio button: put such chips in a `radiogroup`. */
  selected?: boolean;
  /** Adds a dot, and colours the chip when it is selected. */
  accent?: AccentName;
  count?: number;
  dense?: boolean;
}

export function Chip({ label, selected, accent, count, dense, style, ...touchableProps }: ChipProps): ReactNode {
  const { colors, accents, borderWidth } = useDesignTokens();
  const selectedColor = accent ? accents[accent].strong : colors.primary;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          dense && styles.dense,
          {
            borderWidth,
            borderColor: selected ? selectedColor : colors.border,
            backgroundColor: selected ? selectedColor : colors.surface,
          },
        ]}
      >
        {accent && (
          <View style={[styles.dot, { backgroundColor: selected ? colors.onPrimary : accents[accent].dot }]} />
        )}
        <AppText bold variant="caption" color={selected ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" color={selected ? 'onPrimary' : 'textSecondary'}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inner,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  dense: { paddingHorizontal: 10 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
