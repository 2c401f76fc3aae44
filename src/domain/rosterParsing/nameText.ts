import { deburr } from 'es-toolkit';

import { COMMON_FIRST_NAMES } from '../../constants/commonFirstNames';
import { classifyHeader } from './headers';

/** "1.", "(2)" or "3 -". */
const LIST_NUMBER = /[#(]?\d+(?:[.):]| [-–—] )/;
/** "a)", "[x]", or the "o" that word processors use as a bullet. */
const LIST_LETTER = /(?:[a-z][.)]|[A-Z]\)|\[[ xX]?\]|[o>+]) /;
const LIST_BULLET = /[-–—*•·●○◦▪■□☐☑✓✔\uE000-\uF8FF]+/;
const LIST_MARKER = new RegExp(`^(?:${LIST_NUMBER.source}|${LIST_LETTER.source}|${LIST_BULLET.source}) ?`);
/** A note in brackets, or the rest of the line after a dash or a colon. */
const ANNOTATION = / ?[([][^()[\]]*[)\]]|(?: [-–—]|:) .*/g;
/** The end of "Ana Ruiz Year 4". */
const CLASS_SUFFIX = /^(\S+ \S+.*?) (?:class|year|grade|room|table|group) \d\w*$/i;
const HONORIFIC = /^(?:mr|mrs|ms|miss|mx|dr|master|mme|mlle|herr|frau|sra?)\.? /i;
const NAME_SUFFIX = /^(?:jn?r|sn?r|ii|iii|iv)\.?$/i;
/** A date, an id, an email address, a link or a username. "Ben10" and "A.J." are names. */
const NON_NAME_WORD = /@|\p{L}{2}[._]\p{L}{2}|^\P{L}*$|^(?!\p{Lu}\p{Ll}{2,}\d{1,2}$).*\d/u;
const EMOJI_WORD = /^\p{Extended_Pictographic}[^@]*$/u;

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?';
const DAY_OF_MONTH = '\\d{1,2}(st|nd|rd|th)?';

const HEADING_PATTERNS = [
  // Titles, and gradebooks' placeholders: "Oak Class", "Test Student".
  /\b(class|classes|roster|register|school|academy|primary|elementary|students?|pupils?|children|attendance)\b/i,
  /\b(list|term|report)$|\b(term|list) \d|:$/i,
  // Subheadings: "Table 2".
  /^(year|grade|room|period|term|week|form|group|table|team|section|reception|kindergarten|boys|girls)(\b|\d)/i,
  // Footers: "Total 26", "Page 1 of 2".
  /^(totals?|count|average|points|printed|generated|exported|updated|created|date|report|source|notes?|page \d+)\b/i,
  // An email's greeting and closing: "Dear Sam", "Kind regards".
  /^((hi|hello|dear) \S|((many )?thanks|thank you|((kind|best) )?regards|best wishes)\b)/i,
  // Dates: "Autumn 2026-27", "Monday 11 January", "January 11, 2027".
  /\b20\d\d ?[-–/] ?(20)?\d\d$/,
  /^(mon|tues|wednes|thurs|fri)day,? (\d|\w+ \d)/i,
  new RegExp(`^(${DAY_OF_MONTH} )?${MONTH} (${DAY_OF_MONTH},? )?\\d{4}$`, 'i'),
];
/** Values of the columns that stand beside names. */
const ATTRIBUTE_VALUE = /^(m|f|male|female|boy|girl|y|n|yes|no|true|false|n\/a|null|none|present|absent|active)$/i;

const STAFF_ROLE = /\b(teacher|assistant|instructor|administrator)\b/i;
/** These are names too, so they only count as a whole cell, a label or a note. */
const AMBIGUOUS_STAFF_ROLE = /(^|\(|- )(staff|admin|parent|guardian|observer)($|[):])|\((ta|aide)\)|^ta:/i;

export function mentionsStaffRole(cell: string): boolean {
  return STAFF_ROLE.test(cell) || AMBIGUOUS_STAFF_ROLE.test(cell);
}

export function hasHonorific(cell: string): boolean {
  return HONORIFIC.test(cell.replace(LIST_MARKER, ''));
}

/** Returns `cell` without its bullet or number and its notes. */
export function stripDecorations(cell: string): string {
  return cell.replace(LIST_MARKER, '').replace(ANNOTATION, '').replace(CLASS_SUFFIX, '$1').trim();
}

/** Returns the words of `text` that can be part of a person's name. */
export function getNameWords(text: string): string[] {
  return text
    .split(',')
    .flatMap((part) => part.trim().replace(HONORIFIC, '').split(' '))
    .map((word) => word.replace(/[;:*]+$|(?<=\p{L}{3})\.$/u, ''))
    .filter((word) => EMOJI_WORD.test(word) || !(NON_NAME_WORD.test(word) || NAME_SUFFIX.test(word)));
}

/** Whether `cell` holds a name, rather than a heading, a member of staff, an id or another value. */
export function isName(cell: string): boolean {
  const text = stripDecorations(cell);
  return (
    getNameWords(text).length > 0 &&
    !mentionsStaffRole(cell) &&
    !ATTRIBUTE_VALUE.test(text) &&
    !HEADING_PATTERNS.some((pattern) => pattern.test(text)) &&
    classifyHeader(text) === undefined
  );
}

export function isCommonFirstName(word = ''): boolean {
  return COMMON_FIRST_NAMES.has(deburr(word).toLowerCase());
}

/** True for the "van" and the "der" of "van der Berg", which lengthen a surname. */
export function isParticle(word: string): boolean {
  return /^(van|von|der?|den|del|d[aiou]s?|l[ae]|bint?|al|el|y)$/i.test(word);
}

/** True for "RUIZ" and "McDONALD", but not for a single initial. */
export function isUpperCase(word: string): boolean {
  return /\p{Lu}.*\p{Lu}/u.test(word) && !/\p{Ll}/u.test(word.replace(/^Ma?c/, ''));
}
