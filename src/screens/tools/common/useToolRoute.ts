import { useNavigation, useRoute } from '@react-navigation/native';

import type { ScreenProps } from '@/navigation/routes';

import { TOOLS, type ToolName } from '../toolCatalogue';

interface ToolRoute {
  title: string;
  classId: string | undefined;
  isFullScreen: boolean;
  setIsFullScreen: (isFullScreen: boolean) => void;
}

/** Reads the route of the enclosing tool screen. */
export function useToolRoute(): ToolRoute {
  const navigation = useNavigation<ScreenProps<ToolName>['navigation']>();
  const { name, params } = useRoute<ScreenProps<ToolName>['route']>();

  return {
    title: TOOLS[name].title,
    classId: params?.classId,
    isFullScreen: params?.fullScreen === true,
    setIsFullScreen: (isFullScreen) => navigation.setParams({ fullScreen: isFullScreen || undefined }),
  };
}
