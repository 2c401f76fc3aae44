import { useEffect, useEffectEvent, useState } from 'react';

interface DelayedReveal {
  status: 'idle' | 'pending' | 'revealed';
  /** Calls `onReveal` after the delay, unless the component has unmounted or `cancel` was called. */
  start: () => void;
  cancel: () => void;
}

/** Withholds a picker's result while its animation plays. */
export function useDelayedReveal(delayMs: number, onReveal: () => void): DelayedReveal {
  const [status, setStatus] = useState<DelayedReveal['status']>('idle');
  const reveal = useEffectEvent(() => {
    setStatus('revealed');
    onReveal();
  });

  useEffect(() => {
    if (status !== 'pending') return;
    const timeout = setTimeout(() => reveal(), delayMs);
    return () => clearTimeout(timeout);
  }, [status, delayMs]);

  return { status, start: () => setStatus('pending'), cancel: () => setStatus('idle') };
}
