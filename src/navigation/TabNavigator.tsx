import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { ClassesScreen } from '@/screens/classes/ClassesScreen';
import { AllClassroomsScreen } from '@/screens/ranking/AllClassroomsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ToolsScreen } from '@/screens/tools/ToolsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

// Otherwise a browser keeps painting the inactive tabs, and the Tab key reaches their controls.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREEN_GETTERS = {
  Classes: () => ClassesScreen,
  Tools: () => ToolsScreen,
  AllClassrooms: () => AllClassroomsScreen,
  Settings: () => SettingsScreen,
};

export function TabNavigator(): ReactNode {
  const isWideLayout = useIsWideLayout();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => !isWideLayout && <TabBar {...props} />}>
      {TABS.map(({ name, label }) => (
        <Tab.Screen key={name} name={name} getComponent={TAB_SCREEN_GETTERS[name]} options={{ title: label }} />
      ))}
    </Tab.Navigator>
  );
}
