import { useEffect } from 'react';

/**
 * Stops the screen from locking while `isActive` is true. A browser releases the lock when the tab is hidden,
 * and expo-keep-awake does not request it again, so this uses the Screen Wake Lock API directly.
 */
export function useKeepScreenAwake(isActive: boolean): void {
  useEffect(() => {
    // The API exists only in secure contexts.
    if (!isActive || !('wakeLock' in navigator)) return;
    let pendingLock: Promise<WakeLockSentinel | void> | undefined;

    const releaseLock = (): void => void pendingLock?.then((lock) => lock?.release());
    const requestLock = (): void => {
      if (document.hidden) return;
      releaseLock();
      // The browser refuses in battery saver mode.
      pendingLock = navigator.wakeLock.request('screen').catch(console.warn);
    };

    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => {
      document.removeEventListener('visibilitychange', requestLock);
      releaseLock();
    };
  }, [isActive]);
}
