import { noop } from 'es-toolkit';

/** Whether `useDigitKeys` listens to a keyboard, which only the web app does. */
export function hasKeyboardShortcuts(): boolean {
  return false;
}

/** Calls `onDigit` with 1 to 9 when that key is pressed. */
export const useDigitKeys: (onDigit: (digit: number) => void) => void = noop;
