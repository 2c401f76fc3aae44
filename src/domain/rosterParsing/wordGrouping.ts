import { chunk } from 'es-toolkit';

import { getNameWords, isCommonFirstName, isParticle, stripDecorations } from './nameText';
import type { NameCell } from './rowCells';

/** How many of a cell's space-separated words belong to one student. */
export type WordGrouping = 'wholeCell' | 'singleWords' | 'wordPairs';

const MAX_LIKELY_NAME_WORD_COUNT = 4;

function getCellWords({ text }: NameCell): string[] {
  return text.includes(',') ? [] : getNameWords(stripDecorations(text));
}

/** Returns the first of `cells` that may be several students with only spaces between them. */
export function findUndelimitedCell(cells: NameCell[]): NameCell | undefined {
  return cells.find((cell) => {
    const words = getCellWords(cell);
    const wordCount = words.filter((word) => !isParticle(word)).length;
    if (cells.length === 1) return wordCount > 2;
    return wordCount > MAX_LIKELY_NAME_WORD_COUNT || (wordCount === 4 && isCommonFirstName(words[2]));
  });
}

/** Infers the grouping from the indices of the common first names among the words of `cell`. */
export function inferWordGrouping(cell: NameCell): WordGrouping {
  const indices = getCellWords(cell).flatMap((word, index) => (isCommonFirstName(word) ? [index] : []));
  if (indices.some((index) => index % 2 === 1)) return indices.length > 2 ? 'singleWords' : 'wholeCell';
  return indices.length > 1 ? 'wordPairs' : 'wholeCell';
}

/** Returns one cell for each student of `cell`. */
export function splitCell(cell: NameCell, grouping: WordGrouping): NameCell[] {
  const words = getCellWords(cell);
  if (grouping === 'wholeCell' || words.length === 0) return [cell];
  return chunk(words, grouping === 'singleWords' ? 1 : 2).map((group) => ({ text: group.join(' ') }));
}
