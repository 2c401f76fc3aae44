import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { SPACE_KEY_PROPS } from './spaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button, unless `role` says otherwise, that shows when it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...SPACE_KEY_PROPS}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
