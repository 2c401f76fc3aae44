import { sumBy } from 'es-toolkit';

import { getNameWords, isCommonFirstName, isUpperCase, stripDecorations } from './nameText';

export type NameOrder = 'firstNameFirst' | 'surnameFirst';

export interface PersonName {
  nickname: string;
  /** The words of the name that `nickname` leaves out, for the preview only. */
  omittedText: string;
  /** The omitted word straight after `nickname`, which may be the rest of a double name such as "Mary Jane". */
  nextWord?: string;
}

const INITIAL = /^\p{Lu}\.?$/u;
const QUOTED_WORD = /^["“‘'].+["”’']$/;
const SURNAME_FIRST_SCRIPT = /^[\p{sc=Han}\p{sc=Hangul}]/u;
const CASED_SCRIPT = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]/u;
/** The first half of Arabic names such as Abdullah, which is no name by itself. */
const BOUND_PREFIX = 'عبد';

/** Capitalises "ANA" and "ana". Mixed case ("McKenzie") and initials ("JJ") stay as they are. */
function normalizeCase(word: string): string {
  const isInitials = /^(\p{Lu}J|[^AEIOUY]{2,3}|(\p{Lu}\.)+\p{Lu}?)$/u.test(word) && /^[A-Z.]+$/.test(word);
  const isSingleCase = isUpperCase(word) || !/\p{Lu}/u.test(word);
  if (isInitials || !isSingleCase || !CASED_SCRIPT.test(word)) return word;
  return word
    .replace(/İ/g, (letter, index: number) => (index === 0 ? letter : 'i'))
    .toLowerCase()
    .replace(/^(\p{L}['’])?\p{L}|-\p{L}/gu, (start) => start.toUpperCase())
    .normalize('NFC');
}

function isCapitalized(word: string): boolean {
  return /^\p{Lu}.*\p{Ll}$/u.test(word);
}

/** "RUIZ Ana": a surname in capitals before a first name that is not. */
function startsWithCapitalSurname([firstWord = '', ...otherWords]: string[]): boolean {
  return isUpperCase(firstWord) && otherWords.some(isCapitalized);
}

/** Returns the order of the names in a list without commas, such as "Ruiz Ana", or undefined on weak evidence. */
export function inferNameOrder(cells: string[]): NameOrder | undefined {
  const names = cells
    .filter((cell) => !cell.includes(','))
    .map((cell) => getNameWords(stripDecorations(cell)))
    .filter((words) => words.length > 1);
  const surnameFirstScore = sumBy(names, (words) => {
    if (startsWithCapitalSurname(words) && normalizeCase(words[0] ?? '') !== words[0]) return 1;
    return Number(isCommonFirstName(words.at(-1))) - Number(isCommonFirstName(words[0]));
  });
  // Many surnames are first names too, so one or two matches prove nothing.
  if (surnameFirstScore >= Math.max(2, names.length / 4)) return 'surnameFirst';
  return -surnameFirstScore >= names.length / 4 ? 'firstNameFirst' : undefined;
}

function findFirstNameIndex(words: string[], isSurnameFirst: boolean): number {
  const [firstWord = ''] = words;
  if (startsWithCapitalSurname(words) && (isSurnameFirst || firstWord.replace(/\P{L}/gu, '').length > 2)) {
    return words.findIndex(isCapitalized);
  }
  if (startsWithCapitalSurname([...words].reverse())) return 0;
  if (isSurnameFirst || SURNAME_FIRST_SCRIPT.test(firstWord)) {
    // A surname can have several words, but the last word is never one of them.
    const commonIndex = words.findIndex((word, index) => index > 0 && isCommonFirstName(word));
    const lastIndex = words.map((word) => INITIAL.test(word)).lastIndexOf(false);
    return commonIndex === -1 ? Math.max(0, lastIndex) : commonIndex;
  }
  return INITIAL.test(firstWord) && words.length > 2 ? 1 : 0;
}

function buildName(words: string[], startIndex: number, endIndex: number): PersonName {
  return {
    nickname: words.slice(startIndex, endIndex).map(normalizeCase).join(' '),
    omittedText: [...words.slice(0, startIndex), ...words.slice(endIndex)].join(' '),
    nextWord: words.slice(endIndex).map(normalizeCase)[0],
  };
}

/** Reads "Ana Ruiz", "Ruiz, Ana Maria" or "RUIZ Ana" as "Ana". "Sam P" and `Jo "JJ"` stay whole. */
export function readFullName(cell: string, order: NameOrder): PersonName {
  const parts = stripDecorations(cell).split(',').map(getNameWords);
  const [surnameWords = [], firstNameWords] = parts.filter((words) => words.length > 0);
  const words = parts.flat();
  const index = firstNameWords ? surnameWords.length : findFirstNameIndex(words, order === 'surnameFirst');
  const nextWord = words[index + 1] ?? '';
  const keepsNextWord =
    (words.length === 2 && /^\p{L}\.?$/u.test(nextWord) && CASED_SCRIPT.test(nextWord)) ||
    QUOTED_WORD.test(nextWord) ||
    words[index] === BOUND_PREFIX;
  return buildName(words, index, index + (keepsNextWord ? 2 : 1));
}

/** Reads a first-name cell whose row has the `surname` elsewhere, so that "Mary Jane" is known to be one name. */
export function readFirstName(cell: string, surname: string): PersonName {
  const words = getNameWords(stripDecorations(cell));
  const [, secondWord = ''] = words;
  const isSurnameWord = surname.toLowerCase().split(/[ -]/).includes(secondWord.toLowerCase());
  const repeatsSurname = isSurnameWord || secondWord.toLowerCase().includes(surname.toLowerCase());
  if (repeatsSurname || words.length !== 2 || cell.includes(',')) return readFullName(cell, 'firstNameFirst');
  return buildName(words, 0, INITIAL.test(secondWord) ? 1 : 2);
}
