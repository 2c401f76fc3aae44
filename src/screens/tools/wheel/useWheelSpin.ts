import { useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useDesignTokens } from '@/context/AppearanceContext';
import { planSpin, type Spin } from '@/domain/tools/wheel';
import { usePlaySound } from '@/hooks/usePlaySound';
import { announceMessage } from '@/services/screenReader';

import { useDelayedReveal } from '../common/useDelayedReveal';

const SPIN_DURATION_MS = 4200;

export interface WheelSpin {
  /** In degrees. */
  rotation: SharedValue<number>;
  isSpinning: boolean;
  /** Set once the wheel has stopped. */
  winnerIndex: number | undefined;
  /** Does nothing while the wheel is spinning. */
  startSpin: () => void;
}

export function useWheelSpin(items: string[], resultCaption: string): WheelSpin {
  const { reducedMotion } = useDesignTokens();
  const playSound = usePlaySound();
  const rotation = useSharedValue(0);
  const [spin, setSpin] = useState<Spin>({ winnerIndex: 0, finalRotation: 0 });
  const duration = reducedMotion ? 0 : SPIN_DURATION_MS;

  const reveal = useDelayedReveal(duration, () => {
    // The animation may be a frame behind, or paused in the background.
    rotation.set(spin.finalRotation);
    playSound('pickerWinner');
    announceMessage(`${resultCaption} ${items[spin.winnerIndex]}`);
  });

  return {
    rotation,
    isSpinning: reveal.status === 'pending',
    winnerIndex: reveal.status === 'revealed' ? spin.winnerIndex : undefined,
    startSpin() {
      if (reveal.status === 'pending') return;
      const nextSpin = planSpin(spin.finalRotation, items.length, Math.random);
      setSpin(nextSpin);
      rotation.set(withTiming(nextSpin.finalRotation, { duration, easing: Easing.bezier(0.2, 0.1, 0.1, 1) }));
      reveal.start();
    },
  };
}
