import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Stops the screen from locking while `isActive` is true. */
export function useKeepScreenAwake(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    // Android rejects both calls once its activity is destroyed.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  }, [isActive, tag]);
}
