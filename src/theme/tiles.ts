export const TILE_GAP = 8;

/** A student tile's measurements at a text scale of 1. */
export const TILE_SIZES = {
  regular: { minWidth: 74, avatarSize: 52, topPadding: 7, nameHeight: 31, nameFontSize: 16, badgeFontSize: 13 },
  large: { minWidth: 92, avatarSize: 62, topPadding: 9, nameHeight: 33, nameFontSize: 16, badgeFontSize: 16 },
  extraLarge: { minWidth: 136, avatarSize: 84, topPadding: 12, nameHeight: 44, nameFontSize: 22, badgeFontSize: 22 },
} as const;

export type TileSize = keyof typeof TILE_SIZES;

/** A nickname that would be smaller than this on one line is broken in the middle of a word. */
export const MIN_NICKNAME_FONT_SIZE = 11;
export const ABSENT_BADGE_FONT_SIZE = 13;
