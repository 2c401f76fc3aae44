import { useWindowDimensions } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { useContentWidth, usePagePadding } from '@/hooks/useContentWidth';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { spacing } from '@/theme/spacing';

export const SIDE_PANEL_WIDTH = 304;
/** From this width, at a text scale of 1, the header and the action bar have room for full-size buttons. */
const SPACIOUS_COLUMN_WIDTH = 640;
const NARROW_COLUMN_WIDTH = 355;
const MIN_COLUMN_WIDTH = 320;
const SHORT_WINDOW_HEIGHT = 500;

export interface BoardLayout {
  isWide: boolean;
  pagePadding: number;
  /** The width of the tiles' column, without its padding. */
  columnWidth: number;
  /** The action bar has no room for decorations. */
  isNarrow: boolean;
  isSpacious: boolean;
  /** The window is a phone in landscape. */
  isShort: boolean;
  hasSidePanel: boolean;
  /** The goal is a card in the side panel, not a strip. */
  hasGoalCard: boolean;
  /** Banners take the middle of the header, not a row of their own. */
  hasInlineStrip: boolean;
}

export function useBoardLayout(isProjecting: boolean): BoardLayout {
  const { textScale } = useDesignTokens();
  const isWide = useIsWideLayout();
  const pagePadding = usePagePadding();
  const contentWidth = useContentWidth('full');
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  const widthBesidePanel = contentWidth - SIDE_PANEL_WIDTH - spacing.lg;
  const hasSidePanel = isWide && !isProjecting && widthBesidePanel >= MIN_COLUMN_WIDTH * textScale;
  const columnWidth = hasSidePanel ? widthBesidePanel : contentWidth;
  const isNarrow = columnWidth < NARROW_COLUMN_WIDTH * textScale;
  const isSpacious = columnWidth >= SPACIOUS_COLUMN_WIDTH * textScale;
  const hasGoalCard = hasSidePanel && isSpacious;
  const hasInlineStrip = hasGoalCard || (isShort && isSpacious);

  return { isWide, pagePadding, columnWidth, isNarrow, isSpacious, isShort, hasSidePanel, hasGoalCard, hasInlineStrip };
}
