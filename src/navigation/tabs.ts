import type { IconName } from '@/constants/icons';

import type { TabParamList } from './routes';

export interface TabDefinition {
  name: keyof TabParamList;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  { name: 'Classes', label: 'Classes', icon: 'school-outline', activeIcon: 'school' },
  { name: 'Tools', label: 'Tools', icon: 'shapes-outline', activeIcon: 'shapes' },
  { name: 'AllClassrooms', label: 'All classrooms', icon: 'podium-outline', activeIcon: 'podium' },
  { name: 'Settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];
