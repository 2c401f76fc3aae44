import { formatSeconds } from './clockFormat';
import {
  addMinute,
  createTimer,
  finishTimer,
  getRemainingSeconds,
  MAX_TIMER_MS,
  pauseTimer,
  startTimer,
} from './timer';

const MINUTE_MS = 60_000;
const runningTimer = startTimer(createTimer(5 * MINUTE_MS), 0);
const readTimer = (timer, now) => formatSeconds(getRemainingSeconds(timer, now));

test('a timer reads 00:01 until its deadline', () => {
  expect(readTimer(runningTimer, 5 * MINUTE_MS - 1)).toBe('00:01');
});

test('time spent paused does not count', () => {
  const resumedTimer = startTimer(pauseTimer(runningTimer, MINUTE_MS), 30 * MINUTE_MS);

  expect(readTimer(resumedTimer, 31 * MINUTE_MS)).toBe('03:00');
});

test('an added minute moves the deadline', () => {
  expect(readTimer(addMinute(runningTimer, 1000), 2 * MINUTE_MS)).toBe('04:00');
});

test('an added minute stops at 99:59', () => {
  expect(readTimer(addMinute(createTimer(MAX_TIMER_MS - 5000), 0), 0)).toBe('99:59');
});

test('an added minute runs a finished timer again', () => {
  expect(readTimer(addMinute(finishTimer(runningTimer), 0), 10_000)).toBe('00:50');
});

test('a restart uses the length without the added minutes', () => {
  expect(readTimer(startTimer(finishTimer(addMinute(runningTimer, 0)), 0), 0)).toBe('05:00');
});
