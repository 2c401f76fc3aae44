import { cleanText } from './text';

/** Reserved in paths on some system, or in the `file:` URIs that carry them. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;
/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns a name that is valid on every platform, for a `title` that may hold any text. */
export function buildFileName(title: string, extension: string): string {
  const codePoints = [...cleanText(title.replace(RESERVED_CHARACTERS, ' ')).replace(/^[. ]+/, '')];
  return `${codePoints.slice(0, MAX_CODE_POINT_COUNT).join('').trim()}.${extension}`;
}
