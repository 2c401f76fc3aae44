import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

import { TOOLS } from '@/screens/tools/toolCatalogue';

export interface ActiveLocation {
  /** The tab from which the current screen was reached. A tool belongs to the Tools tab, however it was opened. */
  tabName: string;
  classId?: string;
  /** The screen faces the students, so nothing meant for the teacher may cover it. */
  isFullScreen: boolean;
}

export function getActiveLocation({ routes, index }: NavigationState): ActiveLocation {
  const route = routes[index];
  const params: { classId?: string; fullScreen?: boolean } = route?.params ?? {};
  const isFullScreen = route?.name === 'Present' || params.fullScreen === true;
  if (route && route.name in TOOLS) return { tabName: 'Tools', isFullScreen };

  return {
    tabName: (routes[0] && getFocusedRouteNameFromRoute(routes[0])) ?? 'Classes',
    classId: params.classId,
    isFullScreen,
  };
}
