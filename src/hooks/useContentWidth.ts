import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS, SIDEBAR_WIDTH, spacing, type ContentWidth } from '@/theme/spacing';

import { useIsWideLayout } from './useIsWideLayout';

export function usePagePadding(): number {
  return useIsWideLayout() ? spacing.lg : spacing.md;
}

/** The width inside a signed-in `Screen` with this `width`. It is known on the first render, unlike `onLayout`. */
export function useContentWidth(width: ContentWidth): number {
  const insets = useSafeAreaInsets();
  const sidebarWidth = useIsWideLayout() ? SIDEBAR_WIDTH : 0;
  const availableWidth = useWindowDimensions().width - insets.left - insets.right - sidebarWidth;
  const pageWidth = width === 'full' ? availableWidth : Math.min(availableWidth, CONTENT_WIDTHS[width]);
  return pageWidth - 2 * usePagePadding();
}
