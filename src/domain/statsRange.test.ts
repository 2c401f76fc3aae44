import { getLocalDay } from './localDay';
import { getPreviousPeriod, getStatsPeriod, parseStatsRange } from './statsRange';

function getThisWeek(time: string, timeZone: string) {
  return getStatsPeriod('this-week', getLocalDay(Date.parse(time), timeZone).localDate);
}

test('in Auckland, Sunday evening in UTC is the Monday of a new week', () => {
  expect(getThisWeek('2026-06-07T20:30:00Z', 'Pacific/Auckland')).toEqual({ from: '2026-06-08', to: '2026-06-08' });
});

test('the old zone name Asia/Calcutta starts its week at 18:30 UTC', () => {
  expect(getThisWeek('2026-06-07T18:29:00Z', 'Asia/Calcutta').from).toBe('2026-06-01');
  expect(getThisWeek('2026-06-07T18:30:00Z', 'Asia/Calcutta').from).toBe('2026-06-08');
});

test('the week in which the clocks go forward ends an hour earlier in UTC', () => {
  expect(getThisWeek('2026-03-29T22:59:00Z', 'Europe/London')).toEqual({ from: '2026-03-23', to: '2026-03-29' });
  expect(getThisWeek('2026-03-29T23:00:00Z', 'Europe/London').from).toBe('2026-03-30');
});

test('the week in which the clocks go back keeps its extra hour', () => {
  expect(getThisWeek('2026-10-25T23:59:00Z', 'Europe/London')).toEqual({ from: '2026-10-19', to: '2026-10-25' });
  expect(getThisWeek('2026-10-26T00:00:00Z', 'Europe/London').from).toBe('2026-10-26');
});

test('the last 4 weeks are the current week and the three before it', () => {
  expect(getStatsPeriod('four-weeks', '2026-04-01')).toEqual({ from: '2026-03-09', to: '2026-04-01' });
});

test('all time has no start', () => {
  expect(getStatsPeriod('all-time', '2026-04-01')).toEqual({ to: '2026-04-01' });
});

test.each([
  ['this-week', { from: '2026-06-01', to: '2026-06-07' }],
  ['four-weeks', { from: '2026-04-20', to: '2026-05-17' }],
  ['all-time', null],
] as const)('the period before %s is %j', (range, expected) => {
  expect(getPreviousPeriod(range, '2026-06-10')).toEqual(expected);
});

test('an unknown range in an address means this week', () => {
  expect(parseStatsRange('constructor')).toBe('this-week');
});
