import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { groupBy, maxBy, range } from 'es-toolkit';

import { addDaysToLocalDate, formatLocalDate, toLocalDate, WEEK_OPTIONS, type DateRange } from './dates';
import { resolveDateRange, sumPoints } from './stats';
import type { StatsPeriod } from './statsRange';
import type { Stats } from './types';

export type ChartUnit = 'day' | 'week' | 'month' | 'year';

interface UnitDefinition {
  unit: ChartUnit;
  /** With more bars than this, the chart uses the next unit. */
  maxBarCount: number;
  getStart: (date: Date) => Date;
  namePattern: string;
  axisPattern: string;
}

const YEAR_UNIT: UnitDefinition = {
  unit: 'year',
  maxBarCount: Infinity,
  getStart: startOfYear,
  namePattern: 'yyyy',
  axisPattern: 'yyyy',
};

const UNITS: UnitDefinition[] = [
  { unit: 'day', maxBarCount: 28, getStart: startOfDay, namePattern: 'EEEE d MMMM', axisPattern: 'd MMM' },
  {
    unit: 'week',
    maxBarCount: 26,
    getStart: (date) => startOfWeek(date, WEEK_OPTIONS),
    namePattern: "'Week of' d MMMM",
    axisPattern: 'd MMM',
  },
  { unit: 'month', maxBarCount: 24, getStart: startOfMonth, namePattern: 'MMMM yyyy', axisPattern: 'MMM ’yy' },
];

const DAYS_IN_WEEK = 7;
const SCHOOL_DAY_COUNT = 5;
const MAX_AXIS_LABEL_COUNT = 5;
/** The digits that fit side by side across the narrowest chart. */
const MAX_DIGIT_COUNT = 34;

export interface ChartBar {
  /** The first day of the bar's unit. */
  date: string;
  /** "Monday 11 January", "Week of 11 January". */
  name: string;
  points: number;
  /** Of the highest bar, from 0 to 1. */
  fraction: number;
  isBest: boolean;
  /** Null where neighbouring labels would overlap. */
  axisLabel: string | null;
  valueLabel: string | null;
}

export interface PointsChart {
  unit: ChartUnit;
  dateRange: DateRange;
  /** Whether each bar is a day that its weekday alone identifies. */
  hasWeekdayLabels: boolean;
  bars: ChartBar[];
}

interface Grouping {
  definition: UnitDefinition;
  totals: Stats['byDay'];
}

/** Sums `byDay` by the smallest unit whose bars fit. Units without points are included. */
function groupPoints({ from, to }: DateRange, byDay: Stats['byDay']): Grouping {
  const days = eachDayOfInterval({ start: parseISO(from), end: parseISO(to) });
  const getStartTimes = ({ getStart }: UnitDefinition): Set<number> =>
    new Set(days.map((day) => getStart(day).getTime()));
  const definition = UNITS.find((unit) => getStartTimes(unit).size <= unit.maxBarCount) ?? YEAR_UNIT;
  const daysByStartTime = groupBy(byDay, ({ date }) => definition.getStart(parseISO(date)).getTime());

  const totals = [...getStartTimes(definition)].map((startTime) => ({
    date: toLocalDate(new Date(startTime)),
    points: sumPoints(daysByStartTime[startTime] ?? []),
  }));
  return { definition, totals };
}

export function buildPointsChart(period: StatsPeriod, byDay: Stats['byDay']): PointsChart {
  const dateRange = resolveDateRange(period, byDay);
  const { definition, totals } = groupPoints(dateRange, byDay);
  const { unit, namePattern, axisPattern } = definition;

  const maxPoints = Math.max(...totals.map(({ points }) => points));
  const bestTotal = maxPoints > 0 ? maxBy(totals, ({ points }) => points) : undefined;
  const hasWeekdayLabels = unit === 'day' && totals.length <= DAYS_IN_WEEK;
  const axisStep = unit === 'day' ? DAYS_IN_WEEK : Math.ceil(totals.length / MAX_AXIS_LABEL_COUNT);
  const canLabelAllValues = totals.length * String(maxPoints).length <= MAX_DIGIT_COUNT;

  const bars = totals.map((total, index): ChartBar => {
    const { date, points } = total;
    const hasValueLabel = total === bestTotal || (canLabelAllValues && (points > 0 || totals.length <= DAYS_IN_WEEK));
    const hasAxisLabel = hasWeekdayLabels || index % axisStep === 0;
    return {
      date,
      name: formatLocalDate(date, namePattern),
      points,
      fraction: points / Math.max(maxPoints, 1),
      isBest: points > 0 && points === maxPoints,
      axisLabel: hasAxisLabel ? formatLocalDate(date, hasWeekdayLabels ? 'EEE' : axisPattern) : null,
      valueLabel: hasValueLabel ? String(points) : null,
    };
  });
  return { unit, dateRange, hasWeekdayLabels, bars };
}

/** Returns the rest of the school week, such as ["Thu", "Fri"], for a chart that starts on its Monday. */
export function getUpcomingDayLabels({ hasWeekdayLabels, dateRange, bars }: PointsChart): string[] {
  const startsOnMonday = parseISO(dateRange.from).getDay() === WEEK_OPTIONS.weekStartsOn;
  if (!hasWeekdayLabels || !startsOnMonday || bars.length >= SCHOOL_DAY_COUNT) return [];
  return range(bars.length, SCHOOL_DAY_COUNT).map((dayIndex) =>
    formatLocalDate(addDaysToLocalDate(dateRange.from, dayIndex), 'EEE'),
  );
}

/** "Thursday was your best day". */
export function describeBestBar({ unit, hasWeekdayLabels, bars }: PointsChart, today: string): string {
  const [bestBar, ...tiedBars] = bars.filter((bar) => bar.isBest);
  if (!bestBar || tiedBars.length > 0 || bars.length === 1) return `Points by ${unit}`;
  if (unit === 'week') return `Your best week began ${formatLocalDate(bestBar.date, 'd MMMM')}`;
  if (unit !== 'day') return `Your best ${unit}: ${bestBar.name}`;
  if (bestBar.date === today) return 'Today is your best day';
  return `${formatLocalDate(bestBar.date, hasWeekdayLabels ? 'EEEE' : 'd MMMM')} was your best day`;
}
