import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import { getUsableTimeZone } from './usableTimeZone';

export interface LocalDay {
  /** The date in `yyyy-MM-dd` form. */
  localDate: string;
  /** The day's first instant, in milliseconds since the epoch. */
  startTime: number;
}

/** Returns the calendar day in `timeZone` that contains `time`. */
export function getLocalDay(time: Date | number, timeZone: string): LocalDay {
  const usableTimeZone = getUsableTimeZone(timeZone);
  const localDate = formatInTimeZone(time, usableTimeZone, 'yyyy-MM-dd');
  return { localDate, startTime: fromZonedTime(`${localDate}T00:00:00`, usableTimeZone).getTime() };
}
