import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { FONT_FAMILIES } from '@/theme/typography';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

const FIELD_HEIGHT = 56;

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a search field or a row of a list. */
  hideLabel?: boolean;
  /** A caption opposite the label, such as a character count. */
  detail?: string;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  detail,
  icon,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, typography, borderWidth, isDark } = useDesignTokens();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = error ? 'error' : 'primary';
  const isActive = isFocused || Boolean(error);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <AppText bold>{label}</AppText>
          {detail && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors[isActive ? activeColor : 'outline'], borderWidth },
          isActive && { outlineColor: colors[activeColor], outlineWidth: 1, outlineStyle: 'solid' },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={activeColor} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text, fontFamily: typography.body.fontFamily, fontSize: typography.label.fontSize },
            inputProps.multiline && styles.multiline,
            inputProps.inputMode === 'numeric' && styles.numeric,
            style,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  box: { flexDirection: 'row', paddingLeft: spacing.md, borderRadius: radius.lg },
  icon: { height: FIELD_HEIGHT - 2, justifyContent: 'center', marginRight: spacing.compact },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingLeft: 0,
    paddingRight: spacing.md,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  numeric: { fontFamily: FONT_FAMILIES.numeral },
  trailing: { justifyContent: 'center', marginRight: spacing.inner },
});
