import { sumBy } from 'es-toolkit';

import { NICKNAME_FONT_SIZES, TILE_GAP, TILE_SIZES, type TileSize } from '@/theme/tiles';

const MAX_TEXT_SCALE = 2;
const BORDER_HEIGHT = 2;
const NICKNAME_PADDING = 8;
/** Two lines hold less than twice one line, because they break between words. */
const TWO_LINE_CAPACITY = 1.85;

export interface TileLayout {
  size: TileSize;
  columnCount: number;
  width: number;
  height: number;
  textScale: number;
}

/** Fits equal columns into `availableWidth`. Larger text gives fewer columns and taller tiles. */
export function getTileLayout(availableWidth: number, size: TileSize, requestedTextScale: number): TileLayout {
  const { minWidth, topPadding, avatarSize, nameHeight } = TILE_SIZES[size];
  const textScale = Math.min(requestedTextScale, MAX_TEXT_SCALE);
  const columnCount = Math.max(1, Math.floor((availableWidth + TILE_GAP) / (minWidth * textScale + TILE_GAP)));
  // Rounded down, since a row that is a fraction of a pixel too wide wraps its last tile.
  const width = Math.floor(((availableWidth + TILE_GAP) / columnCount - TILE_GAP) * 4 - 0.5) / 4;
  const height = BORDER_HEIGHT + topPadding + avatarSize + Math.ceil(nameHeight * textScale);
  return { size, columnCount, width, height, textScale };
}

function estimateCharacterWidthInEm(character: string): number {
  if (/[mwMW\u2E80-\u{10FFFF}]/u.test(character)) return 0.95;
  if (/[fijlrt'’. -]/.test(character)) return 0.35;
  return /[A-Z]/.test(character) ? 0.68 : 0.58;
}

/** Chooses the font size from an estimate of the width: measuring 60 nicknames would take a second layout pass. */
export function getNicknameFontSize(nickname: string, { width, textScale }: TileLayout): number {
  const { regular, small, smallest } = NICKNAME_FONT_SIZES;
  const singleLineFontSize = (width - NICKNAME_PADDING) / textScale / sumBy([...nickname], estimateCharacterWidthInEm);
  if (singleLineFontSize >= regular) return regular * textScale;
  const canBreak = /[ -]/.test(nickname);
  if (singleLineFontSize >= small || (!canBreak && singleLineFontSize >= smallest)) {
    return Math.min(small, Math.floor(singleLineFontSize)) * textScale;
  }
  return (singleLineFontSize * TWO_LINE_CAPACITY >= small ? small : smallest) * textScale;
}
