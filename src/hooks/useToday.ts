import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { getLocalDay, type LocalDay } from '@/domain/localDay';

import { useClockValue } from './useClockValue';
import { useTeacher } from './useTeacher';

let cache: { key: string; day: LocalDay } | undefined;

// Time zone conversion is slow on Android, and the day only changes on a whole minute.
function getCachedLocalDay(now: number, timeZone: string): LocalDay {
  const key = `${timeZone}:${Math.floor(now / millisecondsInMinute)}`;
  if (cache?.key !== key) {
    cache = { key, day: getLocalDay(now, timeZone) };
  }
  return cache.day;
}

/** Returns the current day in the teacher's time zone. It changes at local midnight. */
export function useToday(): LocalDay {
  const { timeZone } = useTeacher();
  const localDate = useClockValue((now) => getCachedLocalDay(now, timeZone).localDate);
  const startTime = useClockValue((now) => getCachedLocalDay(now, timeZone).startTime);
  return useMemo(() => ({ localDate, startTime }), [localDate, startTime]);
}
