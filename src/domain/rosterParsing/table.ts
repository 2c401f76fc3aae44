import Papa from 'papaparse';

import { cleanText } from '../text';
import { findHeaderRowIndex } from './headers';
import { convertHtmlToText } from './html';

export interface Table {
  /** Empty when the text has no header row. */
  header: string[];
  /** The rows above the header. */
  titleRows: string[][];
  rows: string[][];
  delimiter?: string;
}

/** Stands for a run of spaces, which separates columns in text copied from a PDF. */
const SPACE_RUN_DELIMITER = '\uE000';
/** In order of preference: a comma is also part of "Ruiz, Ana". */
const DELIMITERS = ['\t', ';', '|', ',', ' - ', SPACE_RUN_DELIMITER];

/** Left-to-right marks and the like, which word processors put around Arabic and Hebrew names. */
const FORMAT_CHARACTERS = /[\uFEFF\u200E\u200F\u202A-\u202E\u2066-\u2069\uE000]/g;
const EXCEL_SEPARATOR_HINT = /^"?sep=."?\n/i;
const BRACKETED_EMAIL = / ?<[^<>\s@]+@[^<>\s]+>/g;
/** The time and the sender that a messaging app puts before a copied message. */
const MESSAGE_PREFIX = /^\[\d[^\]\n]*\] [^:\n]+: /gm;
/** The start of "Oak: Ana, Ben" or "Name: Ana". */
const LIST_LABEL = /^(?:names?: |(?!teacher)[^:,\t\n]{1,30}: (?=[^,\n]+, \p{L}))/gimu;
/** The space before the "2." of "1. Ana 2. Ben". */
const INLINE_NUMBER_GAP = /(?<=\p{Ll}),? (?=\d{1,2}[.)] ?\p{Lu})/gu;

function normalizeText(text: string): string {
  return convertHtmlToText(text)
    .replace(FORMAT_CHARACTERS, '')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(EXCEL_SEPARATOR_HINT, '')
    .replace(BRACKETED_EMAIL, '')
    .replace(/[，、،]/g, ',')
    .replace(/[；؛]/g, ';')
    .replace(/, (?:Jn?r|Sn?r|II|III|IV)\b\.?/g, '')
    .replace(MESSAGE_PREFIX, '')
    .replace(LIST_LABEL, '')
    .replace(INLINE_NUMBER_GAP, '\n');
}

function parseRows(text: string, delimiter: string): string[][] {
  const delimitedText =
    delimiter === SPACE_RUN_DELIMITER
      ? text.replace(/(\S)[ \u00A0]{2,}(?=\S)/g, `$1${delimiter}`)
      : text.replace(/(^|[\t;|,]) +"/gm, '$1"');
  const { data, errors } = Papa.parse<string[]>(delimitedText, { delimiter, newline: '\n' });
  // Quotes that are not CSV's, as in `"JJ" Smith`, would join the lines after them into one cell.
  const rows = errors.length === 0 ? data : delimitedText.split('\n').map((line) => line.split(delimiter));
  return rows.map((row) => row.map(cleanText)).filter((row) => row.some(Boolean));
}

/** Splits pasted text into cleaned cells, by the delimiter that reveals a header or else occurs in most rows. */
export function readTable(pastedText: string): Table {
  const text = normalizeText(pastedText);
  const candidates = DELIMITERS.map((delimiter) => ({ delimiter, rows: parseRows(text, delimiter) }));

  for (const { delimiter, rows } of candidates) {
    const headerIndex = findHeaderRowIndex(rows);
    const header = rows[headerIndex];
    if (header) return { header, titleRows: rows.slice(0, headerIndex), rows: rows.slice(headerIndex + 1), delimiter };
  }

  const delimited = candidates.find(({ rows }) => 2 * rows.filter((row) => row.length > 1).length >= rows.length);
  return { header: [], titleRows: [], rows: parseRows(text, '\t'), ...delimited };
}
