import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 1024;

/** Whether the sidebar replaces the tab bar. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
