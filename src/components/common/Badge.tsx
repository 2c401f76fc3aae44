import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';

interface BadgeProps {
  label: string | number;
  large?: boolean;
}

/** An amber pill for points, such as "+2". */
export function Badge({ label, large }: BadgeProps): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor: colors.points }]}>
      <AppText bold variant={large ? 'label' : 'body'} color="onPoints">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radius.pill },
  large: { minHeight: 28, paddingHorizontal: spacing.compact },
});
