import { addDaysToLocalDate, getWeekStart, type DateRange } from './dates';

export type StatsRange = 'this-week' | 'four-weeks' | 'all-time';

interface StatsRangeDefinition {
  label: string;
  /** Completes "21 points …". */
  phrase: string;
  /** Absent for a range without a start. */
  weekCount?: number;
}

export const STATS_RANGES: Record<StatsRange, StatsRangeDefinition> = {
  'this-week': { label: 'This week', phrase: 'this week', weekCount: 1 },
  'four-weeks': { label: 'Last 4 weeks', phrase: 'in the last 4 weeks', weekCount: 4 },
  'all-time': { label: 'All time', phrase: 'so far' },
};

export const STATS_RANGE_NAMES: StatsRange[] = ['this-week', 'four-weeks', 'all-time'];

/** The dates of a request. Without `from`, it starts at the first award. */
export interface StatsPeriod {
  from?: string;
  to: string;
}

/** An unknown or missing route parameter means this week. */
export function parseStatsRange(value: string | undefined): StatsRange {
  return STATS_RANGE_NAMES.find((range) => range === value) ?? 'this-week';
}

export function getStatsPeriod(range: StatsRange, today: string): StatsPeriod {
  const { weekCount } = STATS_RANGES[range];
  if (weekCount === undefined) return { to: today };
  return { from: addDaysToLocalDate(getWeekStart(today), -7 * (weekCount - 1)), to: today };
}

/** Returns the whole weeks that precede `range`, as many as it has, or null for all time. */
export function getPreviousPeriod(range: StatsRange, today: string): DateRange | null {
  const { weekCount } = STATS_RANGES[range];
  const { from } = getStatsPeriod(range, today);
  if (weekCount === undefined || from === undefined) return null;
  return { from: addDaysToLocalDate(from, -7 * weekCount), to: addDaysToLocalDate(from, -1) };
}
