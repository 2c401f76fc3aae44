import { formatDate, formatDateRange, formatRelativeDate, formatTime, getWeekStart } from './dates';

test.each([
  ['a Monday', '2026-06-08'],
  ['a Sunday', '2026-06-14'],
])('the week of %s starts on Monday', (_, localDate) => {
  expect(getWeekStart(localDate)).toBe('2026-06-08');
});

test.each([
  ['2027-01-11', '2027-01-11', '11 January'],
  ['2027-01-11', '2027-01-15', '11–15 January'],
  ['2027-01-25', '2027-02-03', '25 January – 3 February'],
  ['2026-01-12', '2027-01-15', '12 Jan 2026 – 15 Jan 2027'],
])('the range from %s to %s reads "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-08', 'Friday 8 January'],
  ['2026-12-18', 'Friday 18 December 2026'],
])('on 11 January 2027, %s reads "%s"', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-01-11')).toBe(expected);
});

test('a time is formatted in the given time zone', () => {
  expect(formatTime('2026-06-07T20:30:00Z', 'Pacific/Auckland')).toBe('8:30');
});

test('a date is formatted in the given time zone', () => {
  expect(formatDate('2026-06-07T20:30:00Z', 'Pacific/Auckland')).toBe('8 June 2026');
});
