import { countGraphemes } from 'unicode-segmenter/grapheme';

// Control characters, unpaired surrogates and zero-width spaces. Joiners are not included, because
// emoji and Persian text depend on them.
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200B\u2060]/gu;

const nameCollator = new Intl.Collator('en-GB', { sensitivity: 'base', numeric: true });

/** Orders names ignoring case and accents, with "4B" before "10A". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Counts user-perceived characters (graphemes), as the server does. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns `text` as one trimmed NFC line with single spaces and no invisible characters. */
export function cleanText(text: string): string {
  return text.replace(/\s/g, ' ').replace(INVISIBLE_CHARACTERS, '').replace(/ +/g, ' ').trim().normalize('NFC');
}
