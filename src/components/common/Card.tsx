import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends TouchableProps {
  selected?: boolean;
}

/** A flat bordered surface, which is a control when it has `onPress`. */
export function Card({ selected, style, children, ...touchableProps }: CardProps): ReactNode {
  const { colors, borderWidth } = useDesignTokens();
  const Container = touchableProps.onPress ? Touchable : View;

  return (
    <Container
      {...touchableProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border, borderWidth }, style]}
    >
      {children}
      {/* An overlay, since a wider border would move the content. */}
      {selected && <View style={[styles.selection, { borderColor: colors.primary, inset: -borderWidth }]} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.lg },
  selection: { position: 'absolute', borderWidth: 2, borderRadius: radius.lg, pointerEvents: 'none' },
});
