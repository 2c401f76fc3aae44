import type { Size } from '@/domain/geometry';

export type PaperSize = 'A4' | 'letter';
export type PageOrientation = 'portrait' | 'landscape';

/** Keyed by the CSS name. Sizes are portrait, in whole points, since Android accepts no fraction. */
export const PAPER_SIZES: Record<PaperSize, Size & { label: string }> = {
  A4: { label: 'A4', width: 595, height: 842 },
  letter: { label: 'US Letter', width: 612, height: 792 },
};

export const PAPER_SIZE_NAMES: PaperSize[] = ['A4', 'letter'];

const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
const PIXELS_PER_POINT = 96 / 72;
/** A page that is higher than the paper by a rounding error would print a blank sheet after it. */
const HEIGHT_TOLERANCE = 4;

export interface PageFormat {
  paperSize: PaperSize;
  orientation: PageOrientation;
  pointSize: Size;
  /** The size of a page element, in CSS pixels. */
  pixelSize: Size;
}

export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.some((code) => code === regionCode) ? 'letter' : 'A4';
}

export function getPageFormat(paperSize: PaperSize, orientation: PageOrientation): PageFormat {
  const { width, height } = PAPER_SIZES[paperSize];
  const pointSize = orientation === 'portrait' ? { width, height } : { width: height, height: width };
  const pixelSize = {
    width: Math.floor(pointSize.width * PIXELS_PER_POINT),
    height: Math.floor(pointSize.height * PIXELS_PER_POINT) - HEIGHT_TOLERANCE,
  };
  return { paperSize, orientation, pointSize, pixelSize };
}
