import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

/** 99:59. */
export const MAX_TIMER_MS = 100 * millisecondsInMinute - millisecondsInSecond;

/** `durationMs` is what Reset returns to. `totalMs` also counts the added minutes, and fills the ring. */
export type Timer = { durationMs: number; totalMs: number } & (
  { status: 'idle' | 'finished' } | { status: 'running'; deadline: number } | { status: 'paused'; remainingMs: number }
);

export function createTimer(durationMs: number): Timer {
  return { status: 'idle', durationMs, totalMs: durationMs };
}

export function getRemainingMs(timer: Timer, now: number): number {
  switch (timer.status) {
    case 'idle':
      return timer.durationMs;
    case 'running':
      return clamp(timer.deadline - now, 0, timer.totalMs);
    case 'paused':
      return timer.remainingMs;
    case 'finished':
      return 0;
  }
}

/** Rounds up, so that 00:00 appears only at the deadline. */
export function getRemainingSeconds(timer: Timer, now: number): number {
  return Math.ceil(getRemainingMs(timer, now) / millisecondsInSecond);
}

/** Starts, resumes or, after the deadline, restarts `timer`. */
export function startTimer(timer: Timer, now: number): Timer {
  if (timer.status === 'finished') return startTimer(createTimer(timer.durationMs), now);
  const { durationMs, totalMs } = timer;
  return { status: 'running', durationMs, totalMs, deadline: now + getRemainingMs(timer, now) };
}

export function pauseTimer(timer: Timer, now: number): Timer {
  const { durationMs, totalMs } = timer;
  return { status: 'paused', durationMs, totalMs, remainingMs: getRemainingMs(timer, now) };
}

export function finishTimer({ durationMs, totalMs }: Timer): Timer {
  return { status: 'finished', durationMs, totalMs };
}

/** Adds a minute, up to `MAX_TIMER_MS`. A finished timer runs again for that minute. */
export function addMinute(timer: Timer, now: number): Timer {
  const remainingMs = Math.min(getRemainingMs(timer, now) + millisecondsInMinute, MAX_TIMER_MS);
  const { durationMs } = timer;
  const totalMs = timer.status === 'finished' ? remainingMs : Math.max(timer.totalMs, remainingMs);

  if (timer.status === 'idle') return createTimer(remainingMs);
  if (timer.status === 'paused') return { status: 'paused', durationMs, totalMs, remainingMs };
  return { status: 'running', durationMs, totalMs, deadline: now + remainingMs };
}
