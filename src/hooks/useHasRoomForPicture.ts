import { useWindowDimensions } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';

const MIN_WINDOW_HEIGHT = 740;

/** False where a decorative picture would push a screen's controls out of sight. */
export function useHasRoomForPicture(): boolean {
  const { textScale } = useDesignTokens();
  return useWindowDimensions().height >= MIN_WINDOW_HEIGHT * textScale;
}
