import { maxBy, sortBy, sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Size } from './geometry';

/** The line height of fitted text, as a multiple of its font size. */
export const FITTED_LINE_HEIGHT = 1.1;

/** The width of every digit of the numeral font, as a multiple of the font size. */
export const DIGIT_WIDTH = 0.6;

/** Upper bounds for the app's bold font, as multiples of the font size. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/^[ijl'’.,! ]/, 0.33],
  [/^[frt()-]/, 0.39],
  [/^[acsvxyzIL]/, 0.56],
  [/^[mMW%]/, 0.92],
  [/^[wGOQ@#]/, 0.79],
  [/^[a-z0-9]/, 0.61],
  [/^[A-Z]/, 0.71],
  // Other Latin letters, Greek, Cyrillic, Hebrew and Arabic.
  [/^[ -\u06FF]/, 0.85],
];
/** CJK, emoji and Indic clusters. */
const WIDE_CHARACTER_WIDTH = 1.3;
/** A single word is hyphenated if it would shrink below this fraction of its size, or below a legible size. */
const MIN_UNHYPHENATED_SCALE = 0.55;
const MIN_LEGIBLE_FONT_SIZE = 10;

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

/** Returns each way to break `text` at a space or a hyphen, the most even first. */
function getLineBreaks(text: string): string[][] {
  const breakIndexes = [...text.matchAll(/[ -](?=.)/g)].map(({ index }) => index + 1);
  return sortBy(
    breakIndexes.map((index) => ({ index, imbalance: Math.abs(index - text.length / 2) })),
    ['imbalance'],
  ).map(({ index }) => [text.slice(0, index).trim(), text.slice(index).trim()]);
}

function hyphenateInHalf(text: string): string[] {
  const graphemes = [...splitGraphemes(text)];
  const middleIndex = Math.ceil(graphemes.length / 2);
  return [`${graphemes.slice(0, middleIndex).join('')}-`, graphemes.slice(middleIndex).join('')];
}

/** Returns the largest setting of `text` inside `box`, on one line or two. */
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
  const lineBreaks = getLineBreaks(text);
  const minFontSize = Math.max(maxFontSize * MIN_UNHYPHENATED_SCALE, Math.min(maxFontSize, MIN_LEGIBLE_FONT_SIZE));
  if (lineBreaks.length === 0 && singleLine.fontSize < minFontSize) lineBreaks.push(hyphenateInHalf(text));
  return maxBy([singleLine, ...lineBreaks.map(fitLines)], ({ fontSize }) => fontSize) ?? singleLine;
}
