/**
 * A `localDate` is a calendar day in `yyyy-MM-dd` form. Once `getLocalDay` has derived it from an
 * instant, its arithmetic and formatting involve no time zone.
 */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { formatInTimeZone } from 'date-fns-tz';

import { getUsableTimeZone } from './usableTimeZone';

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

export const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export function toLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function addDaysToLocalDate(localDate: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

/** Returns the Monday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  return toLocalDate(startOfWeek(parseISO(localDate), WEEK_OPTIONS));
}

/** `pattern` is a date-fns format string. */
export function formatLocalDate(localDate: string, pattern: string): string {
  return format(parseISO(localDate), pattern);
}

/** "Friday 15 January". */
export function formatLongDate(localDate: string): string {
  return formatLocalDate(localDate, 'EEEE d MMMM');
}

/** "Fri 15 Jan". */
export function formatShortDate(localDate: string): string {
  return formatLocalDate(localDate, 'EEE d MMM');
}

/** "Today", "Yesterday", "Friday 15 January", or with the year when it differs from that of `today`. */
export function formatRelativeDate(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  if (localDate === addDaysToLocalDate(today, -1)) return 'Yesterday';
  return isSameYear(localDate, today) ? formatLongDate(localDate) : formatLocalDate(localDate, 'EEEE d MMMM yyyy');
}

/** "11–15 January", "25 January – 3 February", "7 Sep 2026 – 15 Jan 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  if (!isSameYear(from, to)) return `${formatLocalDate(from, 'd MMM yyyy')} – ${formatLocalDate(to, 'd MMM yyyy')}`;
  const end = formatLocalDate(to, 'd MMMM');
  if (from === to) return end;
  const isSameMonth = formatLocalDate(from, 'M') === formatLocalDate(to, 'M');
  return isSameMonth ? `${formatLocalDate(from, 'd')}–${end}` : `${formatLocalDate(from, 'd MMMM')} – ${end}`;
}

/** "9:38" or "14:05". `time` is an ISO 8601 string or milliseconds since the epoch. */
export function formatTime(time: string | number, timeZone: string): string {
  return formatInTimeZone(time, getUsableTimeZone(timeZone), 'H:mm');
}

/** "15 January 2027". `time` is an ISO 8601 string or milliseconds since the epoch. */
export function formatDate(time: string | number, timeZone: string): string {
  return formatInTimeZone(time, getUsableTimeZone(timeZone), 'd MMMM yyyy');
}

function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
