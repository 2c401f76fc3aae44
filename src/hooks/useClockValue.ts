import { useCallback, useSyncExternalStore } from 'react';

const DEFAULT_TICK_INTERVAL_MS = 1000;

/** Returns `getValue(now)`, and renders again within `tickIntervalMs` of its result changing. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (now: number) => Value,
  tickIntervalMs = DEFAULT_TICK_INTERVAL_MS,
): Value {
  // An interval, unlike one long timeout, stays correct when the device sleeps or its clock changes.
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, tickIntervalMs);
      return () => clearInterval(interval);
    },
    [tickIntervalMs],
  );
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
