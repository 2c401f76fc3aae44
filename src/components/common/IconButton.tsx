import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE } from '@/theme/spacing';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  fill,
  size = MIN_TARGET_SIZE,
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill && colors[fill] },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
