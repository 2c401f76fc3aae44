import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

interface SidebarLinkProps {
  label: string;
  icon?: IconName;
  points?: number;
  isActive: boolean;
  onPress: () => void;
}

export function SidebarLink({ label, icon, points, isActive, onPress }: SidebarLinkProps): ReactNode {
  const { colors, textScale } = useDesignTokens();
  const color = isActive ? 'primary' : 'text';
  // With larger text beside the points, a second line would start in the middle of a word.
  const isSingleLine = points !== undefined && textScale > 1.2;

  return (
    <Touchable
      role="link"
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isActive && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.icon}>{icon && <Icon name={icon} size={22} color={color} />}</View>
      <AppText bold={isActive} color={color} numberOfLines={isSingleLine ? 1 : 2} style={styles.label}>
        {label}
      </AppText>
      {points !== undefined && (
        <AppText variant="caption" color={isActive ? 'primary' : 'textSecondary'}>
          {points}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: 48,
    paddingHorizontal: spacing.compact,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  icon: { width: 22 },
  label: { flex: 1, minWidth: 0 },
});
