import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
}

export function Tag({ label, icon }: TagProps): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View style={[styles.tag, { backgroundColor: colors.surfaceMuted }]}>
      {icon && <Icon name={icon} size={16} color="textSecondary" />}
      <AppText bold variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
