import { millisecondsInMinute } from 'date-fns/constants';

import { createTimer, getRemainingSeconds, pauseTimer, startTimer, type Timer } from '@/domain/tools/timer';
import { useClockValue } from '@/hooks/useClockValue';
import { useStoredValue } from '@/hooks/useStoredValue';

const DEFAULT_TIMER = createTimer(5 * millisecondsInMinute);
export const TIMER_TICK_INTERVAL_MS = 100;

interface TimerControls {
  timer: Timer;
  setTimer: (timer: Timer) => void;
  toggleTimer: () => void;
  resetTimer: () => void;
}

/** The device's one timer. It is stored, so it outlives its screen and a restart. */
export function useTimer(): TimerControls {
  const [timer, setTimer] = useStoredValue('tools.timer.v1', DEFAULT_TIMER);

  return {
    timer,
    setTimer,
    toggleTimer: () => setTimer((timer.status === 'running' ? pauseTimer : startTimer)(timer, Date.now())),
    resetTimer: () => setTimer(createTimer(timer.durationMs)),
  };
}

export function useRemainingSeconds(timer: Timer): number {
  return useClockValue((now) => getRemainingSeconds(timer, now), TIMER_TICK_INTERVAL_MS);
}
