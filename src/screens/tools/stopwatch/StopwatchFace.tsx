import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import type { Size } from '@/domain/geometry';
import { formatElapsedTime } from '@/domain/tools/clockFormat';
import { getElapsedMs, getLaps, type Stopwatch } from '@/domain/tools/stopwatch';
import { useClockValue } from '@/hooks/useClockValue';

import { ClockFace } from '../clock/ClockFace';

const RESOLUTION_MS = 100;

function getCaption(stopwatch: Stopwatch): string {
  const [latestLap] = getLaps(stopwatch);
  if (stopwatch.startTime === null) return stopwatch.accumulatedMs > 0 ? 'Paused' : 'Ready, steady…';
  return latestLap ? `Last lap ${formatElapsedTime(latestLap.durationMs)}` : 'Go!';
}

export function StopwatchFace({ stopwatch, size }: { stopwatch: Stopwatch; size: Size }): ReactNode {
  const isFocused = useIsFocused();
  const elapsedMs = useClockValue(
    (now) => Math.floor(getElapsedMs(stopwatch, now) / RESOLUTION_MS) * RESOLUTION_MS,
    isFocused ? RESOLUTION_MS / 2 : millisecondsInMinute,
  );

  return (
    <ClockFace
      size={size}
      time={formatElapsedTime(elapsedMs)}
      caption={getCaption(stopwatch)}
      fraction={(elapsedMs % millisecondsInMinute) / millisecondsInMinute}
      avatarId="rabbit-6"
    />
  );
}
