import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, borderWidth } = useDesignTokens();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: borderWidth },
        { paddingBottom: Math.max(insets.bottom, spacing.sm), paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map((tab, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={tab.label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(tab.name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}>
              <Icon name={isActive ? tab.activeIcon : tab.icon} size={22} color={color} />
            </View>
            <AppText variant="tab" bold={isActive} color={color} align="center" maxFontSizeMultiplier={1.2}>
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2, paddingTop: spacing.inner },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
