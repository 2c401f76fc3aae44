import type { Size } from './geometry';
import { estimateTextWidth } from './textFit';

/** The line height that `AppText` gives a fitted font size. */
const LINE_HEIGHT_RATIO = 1.2;
const SHRINK_FACTOR = 0.95;

export interface FontSizeRange {
  min: number;
  max: number;
}

/** Widths are multiples of the font size. A word that is wider than a line takes as many lines as it fills. */
function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 0;
  let freeWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > freeWidth) {
      const addedLineCount = Math.ceil(wordWidth / lineWidth);
      lineCount += addedLineCount;
      freeWidth = addedLineCount * lineWidth;
    }
    freeWidth -= wordWidth;
  }
  return lineCount;
}

/** Returns the largest font size at which `text` wraps inside `box`, keeping words whole where `range` allows. */
export function fitParagraph(text: string, box: Size, range: FontSizeRange): number {
  // A line may break after a space or a hyphen, and between any two CJK characters.
  const words = text.match(/[\u3000-\u9FFF]|[^\s\u3000-\u9FFF-]+[\s-]?/g) ?? [];
  const wordWidths = words.map(estimateTextWidth);

  for (let fontSize = range.max; fontSize > range.min; fontSize *= SHRINK_FACTOR) {
    const lineWidth = box.width / fontSize;
    const height = countLines(wordWidths, lineWidth) * fontSize * LINE_HEIGHT_RATIO;
    if (Math.max(...wordWidths) <= lineWidth && height <= box.height) return Math.floor(fontSize);
  }
  return range.min;
}
