import { useDeferredValue, useEffect, useRef, useState } from 'react';

import { CONFETTI_DURATION_MS } from '@/components/effects/Confetti';

import type { ActiveEffect } from './AwardEffect';

/** Bounds the particles on screen, however fast the teacher taps. */
const MAX_EFFECT_COUNT = 3;
/** Leaves time for the confetti to mount after the new total is painted. */
const EFFECT_LIFETIME_MS = CONFETTI_DURATION_MS + 40;

/** Returns the effects that are playing, and a function that starts another. */
export function useAwardEffects(): [ActiveEffect[], (effect: ActiveEffect) => void] {
  const [effects, setEffects] = useState<ActiveEffect[]>([]);
  const timeoutsRef = useRef(new Set<ReturnType<typeof setTimeout>>());

  useEffect(() => {
    const timeouts = timeoutsRef.current;
    return () => timeouts.forEach((timeout) => clearTimeout(timeout));
  }, []);

  function addEffect(effect: ActiveEffect): void {
    setEffects((current) => [...current, effect].slice(-MAX_EFFECT_COUNT));
    const timeout = setTimeout(() => {
      timeoutsRef.current.delete(timeout);
      setEffects((current) => current.filter((other) => other !== effect));
    }, EFFECT_LIFETIME_MS);
    timeoutsRef.current.add(timeout);
  }

  // The new total is painted first, and its effect follows in a render that the next tap can interrupt.
  return [useDeferredValue(effects), addEffect];
}
