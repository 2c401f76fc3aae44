import { useEffect, useEffectEvent } from 'react';

/** A browser cannot detect a keyboard, but one usually accompanies a mouse or a trackpad. */
export function hasKeyboardShortcuts(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}

export function useDigitKeys(onDigit: (digit: number) => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (/^[1-9]$/.test(event.key)) onDigit(Number(event.key));
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
