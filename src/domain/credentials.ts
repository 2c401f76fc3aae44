import { string } from 'yup';

import { CODE_LENGTH, MAX_NAME_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '@/constants/limits';

import { cleanText, countCharacters } from './text';
import { buildTextSchema } from './validation';

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Returns the address in `text`, which may be copied from a mail program: `Name <address>` or `mailto:address`. */
export function parseEmail(text: string): string {
  return cleanText(text)
    .replace(/^[^<>]*<([^<>]*)>[,;]?$/, '$1')
    .replace(/^mailto:/i, '');
}

/** Returns the invitation or reset code in `text`, which may be in any case, spaced out, or a whole link. */
function parseCode(text: string): string {
  const linkedCode = /(?:\/invite\/|[?&]code=)(\w+)/.exec(text)?.[1];
  return cleanText(linkedCode ?? text)
    .replace(/[ -]/g, '')
    .toUpperCase();
}

export const DISPLAY_NAME_SCHEMA = buildTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter your name' });

export const EMAIL_SCHEMA = string()
  .transform(parseEmail)
  .required('Enter an email address')
  .matches(EMAIL_PATTERN, { message: 'Enter one email address, like name@school.org', excludeEmptyString: true });

export const CURRENT_PASSWORD_SCHEMA = string().required('Enter your password');

export const NEW_PASSWORD_SCHEMA = string()
  .required('Choose a password')
  .test(
    'minLength',
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    (password) => !password || countCharacters(password) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'maxBytes',
    `That’s too long. Use up to ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
  );

export const CODE_SCHEMA = string()
  .transform(parseCode)
  .required('Enter the code from your email')
  .matches(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), {
    message: `The code has ${CODE_LENGTH} letters and numbers`,
    excludeEmptyString: true,
  });
