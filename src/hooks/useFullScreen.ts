import { useEffect } from 'react';
import { StatusBar } from 'react-native';

/** Hides the status bar while `isActive` is true. */
export function useFullScreen(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    const stackEntry = StatusBar.pushStackEntry({ hidden: true, showHideTransition: 'fade' });
    return () => StatusBar.popStackEntry(stackEntry);
  }, [isActive]);
}
