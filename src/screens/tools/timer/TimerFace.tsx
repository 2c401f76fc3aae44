import type { ReactNode } from 'react';

import { Confetti } from '@/components/effects/Confetti';
import type { Size } from '@/domain/geometry';
import { getSoundChoice, getSoundName } from '@/domain/sounds';
import { formatSeconds } from '@/domain/tools/clockFormat';
import { getRemainingMs, type Timer } from '@/domain/tools/timer';
import { useClockValue } from '@/hooks/useClockValue';
import { useTeacher } from '@/hooks/useTeacher';

import { ClockFace } from '../clock/ClockFace';
import { TIMER_TICK_INTERVAL_MS, useRemainingSeconds } from './useTimer';

/** The ring renders once a step, and a step is too small to see. */
const RING_STEP_COUNT = 1000;
const STATUS_CAPTIONS: Partial<Record<Timer['status'], string>> = { paused: 'Paused', finished: 'Time’s up!' };

export function TimerFace({ timer, size }: { timer: Timer; size: Size }): ReactNode {
  const sound = getSoundChoice(useTeacher().soundPrefs, 'timeUp');
  const remainingSeconds = useRemainingSeconds(timer);
  const stepCount = useClockValue(
    (now) => Math.round((getRemainingMs(timer, now) / timer.totalMs) * RING_STEP_COUNT),
    TIMER_TICK_INTERVAL_MS,
  );
  const isFinished = timer.status === 'finished';

  return (
    <ClockFace
      size={size}
      time={formatSeconds(remainingSeconds)}
      caption={
        STATUS_CAPTIONS[timer.status] ?? (sound === 'none' ? 'Ends silently' : `Ends with ${getSoundName(sound)}`)
      }
      emphasizesCaption={isFinished}
      fraction={stepCount / RING_STEP_COUNT}
      avatarId="snail-6"
    >
      {isFinished && <Confetti radius={Math.min(size.width, size.height) * 0.55} durationMs={1800} />}
    </ClockFace>
  );
}
