import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getTileLayout, type TileLayout } from '@/components/students/tileLayout';
import { useDesignTokens } from '@/context/AppearanceContext';
import { TILE_GAP, type TileSize } from '@/theme/tiles';

import type { BoardLayout } from '../useBoardLayout';

/** About what the header, the chips and the action bar take of the window's height. */
const BARS_HEIGHT = 260;

interface TileLayoutOptions {
  layout: BoardLayout;
  /** The padding of the group panel around the tiles, or 0 without one. */
  gridInset: number;
  studentCount: number;
}

/** Phones get the regular tile. Tablets and desktops get the largest with which every student is in view. */
export function useBoardTileLayout({ layout, gridInset, studentCount }: TileLayoutOptions): TileLayout {
  const { textScale } = useDesignTokens();
  const availableHeight = useWindowDimensions().height - BARS_HEIGHT;
  const gridWidth = layout.columnWidth - 2 * gridInset;

  function chooseTileSize(): TileSize {
    if (layout.isShort) return 'regular';
    if (!layout.isSpacious && !layout.isWide) return gridInset > 0 ? 'large' : 'regular';
    const { columnCount, height } = getTileLayout(gridWidth, 'extraLarge', textScale);
    return Math.ceil(studentCount / columnCount) * (height + TILE_GAP) <= availableHeight ? 'extraLarge' : 'large';
  }

  const size = chooseTileSize();
  // The tiles' memoisation depends on this identity.
  return useMemo(() => getTileLayout(gridWidth, size, textScale), [gridWidth, size, textScale]);
}
