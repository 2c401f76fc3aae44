import { buildPointsChart, describeBestBar, getUpcomingDayLabels } from './pointsChart';
import { sumPoints } from './stats';

const MONDAY = '2026-06-08';
const TUESDAY = '2026-06-09';
const WEDNESDAY = '2026-06-10';

function buildWeekChart(pointsByDate: Record<string, number>) {
  const byDay = Object.entries(pointsByDate).map(([date, points]) => ({ date, points }));
  return buildPointsChart({ from: MONDAY, to: WEDNESDAY }, byDay);
}

function buildAllTimeChart(firstDate: string) {
  return buildPointsChart({ to: WEDNESDAY }, [
    { date: firstDate, points: 1 },
    { date: MONDAY, points: 2 },
    { date: TUESDAY, points: 4 },
  ]);
}

test('every day up to today has a bar, also without points', () => {
  const { bars } = buildWeekChart({ [TUESDAY]: 3 });

  expect(bars.map(({ axisLabel, points }) => [axisLabel, points])).toEqual([
    ['Mon', 0],
    ['Tue', 3],
    ['Wed', 0],
  ]);
});

test('the rest of the school week is labelled', () => {
  expect(getUpcomingDayLabels(buildWeekChart({}))).toEqual(['Thu', 'Fri']);
});

test('four whole weeks have a bar for each day and a label for each Monday', () => {
  const { bars } = buildPointsChart({ from: '2026-03-09', to: '2026-04-05' }, []);

  expect(bars).toHaveLength(28);
  expect(bars.flatMap(({ axisLabel }) => axisLabel ?? [])).toEqual(['9 Mar', '16 Mar', '23 Mar', '30 Mar']);
});

test.each([
  ['2026-05-14', 'day'],
  ['2026-05-13', 'week'],
  ['2025-09-01', 'month'],
  ['2016-09-01', 'year'],
])('all time since %s is grouped by %s', (firstDate, expectedUnit) => {
  expect(buildAllTimeChart(firstDate).unit).toBe(expectedUnit);
});

test.each(['2026-05-13', '2025-09-17', '2016-09-01'])('grouping since %s loses no points', (firstDate) => {
  expect(sumPoints(buildAllTimeChart(firstDate).bars)).toBe(7);
});

test('a week’s bar starts on its Monday', () => {
  expect(buildAllTimeChart('2026-05-13').bars.at(-1)).toMatchObject({ name: 'Week of 8 June', points: 6 });
});

test('where the values would overlap, only the highest has a label', () => {
  const { bars } = buildPointsChart({ from: '2026-05-18', to: WEDNESDAY }, [
    { date: MONDAY, points: 120 },
    { date: TUESDAY, points: 80 },
  ]);

  expect(bars.flatMap(({ valueLabel }) => valueLabel ?? [])).toEqual(['120']);
});

test.each([
  [{ [MONDAY]: 1, [TUESDAY]: 3 }, 'Tuesday was your best day'],
  [{ [WEDNESDAY]: 3 }, 'Today is your best day'],
  [{ [MONDAY]: 3, [TUESDAY]: 3 }, 'Points by day'],
])('the title for %j is "%s"', (pointsByDate, expected) => {
  expect(describeBestBar(buildWeekChart(pointsByDate), WEDNESDAY)).toBe(expected);
});
