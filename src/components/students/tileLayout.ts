import { clamp } from 'es-toolkit';

import { estimateTextWidth, fitText, FITTED_LINE_HEIGHT } from '@/domain/textFit';
import { MIN_NICKNAME_FONT_SIZE, TILE_GAP, TILE_SIZES, type TileSize } from '@/theme/tiles';

const MAX_TEXT_SCALE = 2;
const BORDER_HEIGHT = 2;
const NICKNAME_PADDING = 6;
/** Two lines hold less than twice one line, because a line ends before the character that does not fit. */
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

/** Fits `nickname` to its tile from an estimate of its width: measuring 60 nicknames would take a second layout pass. */
export function getNicknameFontSize(nickname: string, { size, width, textScale }: TileLayout): number {
  const { nameHeight, nameFontSize } = TILE_SIZES[size];
  const box = { width: (width - NICKNAME_PADDING) / textScale, height: nameHeight - NICKNAME_PADDING / 2 };
  const { fontSize } = fitText(nickname, box, nameFontSize);
  if (fontSize >= MIN_NICKNAME_FONT_SIZE) return fontSize * textScale;
  const brokenFontSize = (box.width * TWO_LINE_CAPACITY) / estimateTextWidth(nickname);
  return clamp(brokenFontSize, MIN_NICKNAME_FONT_SIZE, box.height / (2 * FITTED_LINE_HEIGHT)) * textScale;
}
