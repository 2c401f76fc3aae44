import { useLayoutEffect, useRef, useState } from 'react';

/** Returns a function that never changes and calls the latest `callback`, so that memoised children do not render. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  const [stableCallback] = useState(
    () =>
      (...parameters: Parameters) =>
        callbackRef.current(...parameters),
  );
  return stableCallback;
}
