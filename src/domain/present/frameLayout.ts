import type { Size } from '../geometry';

/** The screen that Present's measurements are written for. */
const REFERENCE_SIZE = { width: 1600, height: 900 };
const PORTRAIT_REFERENCE_WIDTH = 740;
/** Keeps the header legible on a phone. */
const MIN_SCALE = 0.5;
/** Room for the teacher's 44 px controls. */
const MIN_FOOTER_HEIGHT = 56;
/** Below this width, the class name, a celebration and the goal do not fit in one row. */
const MIN_HEADER_ROW_WIDTH = 1400;

export interface FrameLayout {
  /** Multiplies measurements written for `REFERENCE_SIZE`. */
  scale: number;
  /** A celebration then covers the header instead of standing in its middle. */
  isNarrow: boolean;
  padding: number;
  headerHeight: number;
  footerHeight: number;
  /** What remains for the students. */
  boardSize: Size;
}

export function computeFrameLayout({ width, height }: Size): FrameLayout {
  const widthScale = width / (width < height ? PORTRAIT_REFERENCE_WIDTH : REFERENCE_SIZE.width);
  const scale = Math.max(MIN_SCALE, Math.min(widthScale, height / REFERENCE_SIZE.height));
  const isNarrow = width / scale < MIN_HEADER_ROW_WIDTH;
  const padding = (isNarrow ? 24 : 48) * scale;
  const headerHeight = (isNarrow ? 150 : 176) * scale;
  const footerHeight = Math.max(MIN_FOOTER_HEIGHT, Math.min(164 * scale, width / 10));
  const boardSize = { width: width - 2 * padding, height: height - headerHeight - footerHeight };
  return { scale, isNarrow, padding, headerHeight, footerHeight, boardSize };
}
