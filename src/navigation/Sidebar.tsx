import { useNavigation } from '@react-navigation/native';
import { Fragment, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/common/Wordmark';
import { TrialBanner } from '@/components/subscription/TrialBanner';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getTotalEarnedPoints } from '@/domain/points';
import { useClassrooms } from '@/hooks/useClassrooms';
import { SIDEBAR_WIDTH, spacing } from '@/theme/spacing';

import type { ActiveLocation } from './activeLocation';
import { SidebarAccount } from './SidebarAccount';
import { SidebarLink } from './SidebarLink';
import { TABS } from './tabs';

function ClassroomLinks({ activeClassId }: { activeClassId?: string }): ReactNode {
  const navigation = useNavigation();
  // Deferred, so that an award reaches its tile without waiting for up to 50 links.
  const classrooms = useDeferredValue(useClassrooms());

  return classrooms.map((classroom) => (
    <SidebarLink
      key={classroom.id}
      label={classroom.name}
      points={getTotalEarnedPoints(classroom)}
      isActive={classroom.id === activeClassId}
      onPress={() => navigation.navigate('Board', { classId: classroom.id }, { pop: true })}
    />
  ));
}

export function Sidebar({ location }: { location: ActiveLocation }): ReactNode {
  const navigation = useNavigation();
  const { colors, borderWidth } = useDesignTokens();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { backgroundColor: colors.surface, borderRightColor: colors.border, borderRightWidth: borderWidth },
        { paddingTop: Math.max(insets.top, spacing.lg), paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <ScrollView>
        {TABS.map((tab) => {
          const isActive = tab.name === location.tabName && !location.classId;
          return (
            <Fragment key={tab.name}>
              <SidebarLink
                label={tab.label}
                icon={isActive ? tab.activeIcon : tab.icon}
                isActive={isActive}
                onPress={() => navigation.navigate('Tabs', { screen: tab.name }, { pop: true })}
              />
              {tab.name === 'Classes' && <ClassroomLinks activeClassId={location.classId} />}
            </Fragment>
          );
        })}
      </ScrollView>
      <TrialBanner compact />
      <SidebarAccount />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, gap: spacing.md, paddingHorizontal: spacing.md },
  wordmark: { padding: spacing.xs, paddingLeft: spacing.sm },
});
