import { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

/** Hides the status bar while `isActive` is true. With `onExit`, Android's Back calls it and does not navigate. */
export function useFullScreen(isActive: boolean, onExit?: () => void): void {
  useHardwareBack(isActive && onExit !== undefined, () => onExit?.());

  useEffect(() => {
    if (!isActive) return;
    const stackEntry = StatusBar.pushStackEntry({ hidden: true, showHideTransition: 'fade' });
    return () => StatusBar.popStackEntry(stackEntry);
  }, [isActive]);
}
