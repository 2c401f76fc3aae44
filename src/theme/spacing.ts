/** `inner` and `compact` are for the inside of a component only. */
export const spacing = { xs: 4, inner: 6, sm: 8, compact: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const MIN_TARGET_SIZE = 44;
export const SIDEBAR_WIDTH = 240;

/** Maximum widths of a screen's content. */
export const CONTENT_WIDTHS = { narrow: 480, regular: 720, wide: 1080, full: '100%' } as const;

export type ContentWidth = keyof typeof CONTENT_WIDTHS;
