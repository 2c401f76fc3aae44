export const TILE_GAP = 8;

/** A student tile's measurements at a text scale of 1. */
export const TILE_SIZES = {
  regular: { minWidth: 74, avatarSize: 52, topPadding: 7, nameHeight: 31, badgeHeight: 20, badgeFontSize: 13 },
  large: { minWidth: 96, avatarSize: 62, topPadding: 9, nameHeight: 33, badgeHeight: 24, badgeFontSize: 16 },
} as const;

export type TileSize = keyof typeof TILE_SIZES;

/** The font sizes of a nickname: the first that fits is used. */
export const NICKNAME_FONT_SIZES = { regular: 16, small: 13, smallest: 11 } as const;
