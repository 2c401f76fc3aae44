import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

import { Icon } from './Icon';

interface CheckMarkProps {
  checked: boolean;
  size?: number;
}

/** The circle of a radio button or a checkbox. The enclosing control carries the role and the state. */
export function CheckMark({ checked, size = 24 }: CheckMarkProps): ReactNode {
  const { colors } = useDesignTokens();
  const borderColor = checked ? colors.primary : colors.outline;
  const backgroundColor = checked ? colors.primary : colors.surface;

  return (
    <View style={[styles.circle, { width: size, height: size, borderColor, backgroundColor }]}>
      {checked && <Icon name="checkmark-sharp" size={size * 0.7} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radius.pill },
});
