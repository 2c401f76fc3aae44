import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { number, string, type NumberSchema, type StringSchema } from 'yup';

import { cleanText, countCharacters } from './text';

/** The server's limit on one grapheme, which stops a run of combining marks from counting as one character. */
const MAX_GRAPHEME_BYTES = 64;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** The code points of zero in the Arabic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];
/** "5", "+5", "1,000", "1 000", "10.0" and "5 points". "1.000" does not match, since it is ambiguous. */
const WHOLE_NUMBER_PATTERN = /^\+? ?(\d{1,3}(?:[, ]\d{3})+|\d+)(?:[.,]0{1,2})? ?(?:points?|pts?)?$/i;

interface TextRules {
  /** In graphemes. */
  maxLength: number;
  requiredMessage: string;
}

interface WholeNumberRules {
  min: number;
  max: number;
}

function hasOversizedGrapheme(text: string): boolean {
  const encoder = new TextEncoder();
  return [...splitGraphemes(text)].some((grapheme) => encoder.encode(grapheme).length > MAX_GRAPHEME_BYTES);
}

/** Returns the reason why the cleaned `text` cannot be stored, in the teacher's words, or undefined. */
export function getTextError(text: string, { maxLength, requiredMessage }: TextRules): string | undefined {
  if (!VISIBLE_CHARACTER.test(text)) return requiredMessage;
  if (countCharacters(text) > maxLength) return `Use ${maxLength} characters or fewer`;
  if (hasOversizedGrapheme(text)) return 'One of these characters has too many accents to be saved';
  return undefined;
}

/** A required line of text, which `cast` cleans with `cleanText`. */
export function buildTextSchema(rules: TextRules): StringSchema<string> {
  return string()
    .transform((text: string) => cleanText(text))
    .required(rules.requiredMessage)
    .test((text, context) => {
      const message = text ? getTextError(text, rules) : undefined;
      return message === undefined || context.createError({ message });
    });
}

function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
}

/** Returns the whole number that `text` spells, or undefined. */
export function parseWholeNumber(text: string): number | undefined {
  const asciiText = cleanText(text.normalize('NFKC')).replace(/\p{Nd}/gu, convertToAsciiDigit);
  const digits = WHOLE_NUMBER_PATTERN.exec(asciiText)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** A required whole number from `min` to `max`, which `cast` reads from a text field with `parseWholeNumber`. */
export function buildWholeNumberSchema({ min, max }: WholeNumberRules): NumberSchema<number> {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en-GB')}`;
  return number()
    .transform((_value, input) => parseWholeNumber(String(input)))
    .required(message)
    .min(min, message)
    .max(max, message);
}
