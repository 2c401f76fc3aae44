import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

export interface ActiveLocation {
  /** The tab from which the current screen was reached. */
  tabName: string;
  classId?: string;
  /** The screen faces the students, so nothing meant for the teacher may cover it. */
  isFullScreen: boolean;
}

export function getActiveLocation({ routes, index }: NavigationState): ActiveLocation {
  const route = routes[index];
  const params: { classId?: string; fullScreen?: boolean } = route?.params ?? {};

  return {
    tabName: (routes[0] && getFocusedRouteNameFromRoute(routes[0])) ?? 'Classes',
    classId: params.classId,
    isFullScreen: route?.name === 'Present' || params.fullScreen === true,
  };
}
