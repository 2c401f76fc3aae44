import { deburr } from 'es-toolkit';

import { cleanText } from './text';

/** Returns `text` without case, accents or apostrophes, so that "zoe" finds "Zoë" and "darcy" finds "D’Arcy". */
export function normalizeSearchText(text: string): string {
  return deburr(cleanText(text).normalize('NFD')).toLowerCase().replace(/['‘’]/g, '');
}

/** Returns the items whose `searchText` (from `normalizeSearchText`) contains every word of `query`. */
export function filterByQuery<Item extends { searchText: string }>(items: Item[], query: string): Item[] {
  const terms = normalizeSearchText(query).split(' ');
  return items.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}
