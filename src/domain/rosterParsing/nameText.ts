import { deburr } from 'es-toolkit';

import { COMMON_FIRST_NAMES } from '../../constants/commonFirstNames';
import { classifyHeader } from './headers';

const LIST_MARKER =
  /^(?:[#(]?\d+(?:[.):]\s*|\s+[-–—]\s+)|(?:[a-z][.)]|[A-Z]\)|\[[ xX]?\]|[o>+]) |[-–—*•·●○◦▪■□☐☑✓✔\p{Co}]+\s*)/u;
/** A note in brackets, or the rest of the line after a dash. */
const ANNOTATION = / ?[([][^()[\]]*[)\]]| [-–—] .*/g;
const CLASS_SUFFIX = /^(\S+ \S+.*?) (?:class|year|grade|room|table|group) \d\w*$/i;
const HONORIFIC = /^(?:mr|mrs|ms|miss|mx|dr|master|mme|mlle|herr|frau|sra?)\.? /i;
const NAME_SUFFIX = /^(?:jn?r|sn?r|ii|iii|iv)\.?$/i;
/** A date, an id, an email address, a link or a username. "Ben10" and "A.J." are names. */
const NON_NAME_WORD = /@|\p{L}{2}[._]\p{L}{2}|^\P{L}*$|^(?!\p{Lu}\p{Ll}{2,}\d{1,2}$).*\d/u;
const EMOJI_WORD = /^\p{Extended_Pictographic}/u;

/** Titles, footers, subheadings and gradebooks' placeholder rows. */
const HEADING_PATTERNS = [
  /\b(class|classes|roster|register|school|academy|primary|elementary|students?|pupils?|children|attendance)\b/i,
  /^(year|grade|room|period|term|week|form|group|table|team|section|reception|kindergarten|boys|girls)(\b|\d)/i,
  /^(totals?|count|average|points|printed|generated|exported|updated|created|date|report|source|notes?)\b/i,
  /^page \d|\b(list|term|report)$|\b(term|list) \d|\b(19|20)\d\d ?[-–/] ?(20)?\d\d$/i,
  /^((mon|tues|wednes|thurs|fri|satur|sun)day,? )?(\d{1,2}\w{0,2} )?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)? (\d{1,2}\w{0,2},? )?\d{4}$/i,
  /^(mon|tues|wednes|thurs|fri)day,? \d|:$/i,
];
/** Values of the columns that stand beside names. */
const ATTRIBUTE_VALUE = /^(m|f|male|female|boy|girl|y|n|yes|no|true|false|n\/a|null|none|present|absent|active)$/i;

export const STAFF_ROLE =
  /\b(teacher|staff|aide|assistant|ta|admin|administrator|instructor|parent|guardian|observer)\b/i;

export function hasHonorific(cell: string): boolean {
  return HONORIFIC.test(cell.replace(LIST_MARKER, ''));
}

/** Returns `cell` without its bullet or number, its label ("Oak: Ana") and its notes. */
export function stripDecorations(cell: string): string {
  const text = cell.replace(LIST_MARKER, '').replace(ANNOTATION, '').replace(CLASS_SUFFIX, '$1');
  return text.replace(/^[^:]*: (?=.*\p{L})/u, '').trim();
}

/** Returns the words of `text` that can be part of a person's name. */
export function getNameWords(text: string): string[] {
  return text
    .replace(HONORIFIC, '')
    .split(/[ ,]/)
    .map((word) => word.replace(/[;:*]+$|(?<=\p{L}{3})\.$/u, ''))
    .filter((word) => EMOJI_WORD.test(word) || !(NON_NAME_WORD.test(word) || NAME_SUFFIX.test(word)));
}

/** Whether `cell` holds a name, rather than a heading, a member of staff, an id or another value. */
export function isName(cell: string): boolean {
  const text = stripDecorations(cell);
  return (
    getNameWords(text).length > 0 &&
    !STAFF_ROLE.test(cell.replace(/\bTa\b/, '')) &&
    !ATTRIBUTE_VALUE.test(text) &&
    !HEADING_PATTERNS.some((pattern) => pattern.test(text)) &&
    classifyHeader(text) === undefined
  );
}

export function isCommonFirstName(word = ''): boolean {
  return COMMON_FIRST_NAMES.has(deburr(word).toLowerCase());
}

export function isUpperCase(word: string): boolean {
  return /\p{Lu}.*\p{Lu}/u.test(word) && !/\p{Ll}/u.test(word);
}
