import { unescape } from 'es-toolkit';

/** A closing tag or a line break, which a nickname such as "<Sam>" is not. */
const HTML_EVIDENCE = /<\/[a-z]\w*>|<br ?\/?>/i;
const CELL_BOUNDARY = /<\/t[dh]>\s*(?=<t[dh]\b)/gi;
const LINE_BOUNDARY = /<\/?(?:br|p|div|li|tr|h\d|option)\b[^<>]*>/gi;
const TAG = /<[!/a-z][^<>]*>/gi;
const NUMERIC_ENTITY = /&#(\d{1,5}|x[\da-f]{1,4});/gi;

/** Converts the source of an HTML list or table to lines and tabs. Other text is returned unchanged. */
export function convertHtmlToText(text: string): string {
  if (!HTML_EVIDENCE.test(text)) return text;
  return unescape(
    text
      .replace(CELL_BOUNDARY, '\t')
      .replace(LINE_BOUNDARY, '\n')
      .replace(TAG, '')
      .replace(/&nbsp;/g, ' ')
      .replace(NUMERIC_ENTITY, (_entity, code: string) => String.fromCodePoint(Number(`0${code}`))),
  );
}
