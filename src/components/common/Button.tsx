import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  content: ColorName;
  /** Without one, the button is drawn as a link. */
  fill?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  outline: { content: 'text', fill: 'surface' },
  danger: { content: 'onError', fill: 'error' },
  inverse: { content: 'onInverseSurface', fill: 'inverseSurfaceRaised' },
  link: { content: 'primary' },
  dangerLink: { content: 'error' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  loading?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
}

/** `children` are drawn before the label. */
export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  loading,
  grow,
  disabled,
  style,
  children,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors, borderWidth } = useDesignTokens();
  const { content, fill }: ButtonColors = VARIANTS[variant];
  const contentColor = disabled ? 'textSecondary' : content;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[disabled ? 'surfaceMuted' : fill] }],
        fill && small && styles.small,
        variant === 'outline' && { borderWidth, borderColor: colors.border },
        grow && styles.grow,
        style,
      ]}
    >
      {children}
      {loading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !loading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        bold
        variant={small || !fill ? 'body' : 'label'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inner,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
  },
  filled: { gap: spacing.sm, minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  grow: { flex: 1, paddingHorizontal: spacing.compact },
  label: { flexShrink: 1 },
});
