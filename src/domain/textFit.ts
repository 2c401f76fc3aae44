import { maxBy, sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Size } from './geometry';

/** The line height of fitted text, as a multiple of its font size. */
export const FITTED_LINE_HEIGHT = 1.1;

/** Upper bounds for the app's bold font, as multiples of the font size. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/^[ijl'’.,!| ]/, 0.33],
  [/^[frt()-]/, 0.43],
  [/^[mMW@]/, 0.93],
  [/^w/, 0.78],
  [/^[a-z0-9]/, 0.62],
  [/^[A-Z]/, 0.74],
  // Other Latin letters, Greek, Cyrillic, Hebrew and Arabic.
  [/^[ -\u06FF]/, 0.85],
];
/** CJK, emoji and Indic clusters. */
const WIDE_CHARACTER_WIDTH = 1.3;

export interface FittedText {
  lines: string[];
  fontSize: number;
}

/** Returns a width that `text` does not exceed, as a multiple of the font size. React Native cannot measure it. */
export function estimateTextWidth(text: string): number {
  return sumBy(
    [...splitGraphemes(text.normalize('NFD'))],
    (grapheme) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(grapheme))?.[1] ?? WIDE_CHARACTER_WIDTH,
  );
}

/** Returns the largest setting of `text` inside `box`: on one line, or on two, broken at a space or a hyphen. */
export function fitText(text: string, box: Size, maxFontSize: number): FittedText {
  const fitLines = (lines: string[]): FittedText => ({
    lines,
    fontSize: Math.min(
      maxFontSize,
      box.height / (lines.length * FITTED_LINE_HEIGHT),
      box.width / Math.max(...lines.map(estimateTextWidth)),
    ),
  });
  const singleLine = fitLines([text]);
  const twoLineSettings = [...text.matchAll(/[ -](?=.)/g)].map(({ index }) =>
    fitLines([text.slice(0, index + 1).trim(), text.slice(index + 1).trim()]),
  );
  return maxBy([singleLine, ...twoLineSettings], ({ fontSize }) => fontSize) ?? singleLine;
}
