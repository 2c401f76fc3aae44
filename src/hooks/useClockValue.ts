import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

// An interval, unlike one long timeout, stays correct when the device sleeps or its clock changes.
function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns `getValue(now)`, and renders again within a second of its result changing. */
export function useClockValue<Value extends string | number | boolean>(getValue: (now: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
