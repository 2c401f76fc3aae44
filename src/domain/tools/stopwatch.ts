export const MAX_LAP_COUNT = 99;

export interface Stopwatch {
  /** When the current run began, or null while paused. */
  startTime: number | null;
  /** The length of the earlier runs. */
  accumulatedMs: number;
  /** The elapsed time at the end of each lap. */
  splitsMs: number[];
}

export interface Lap {
  lapNumber: number;
  durationMs: number;
  splitMs: number;
  isFastest: boolean;
}

export const INITIAL_STOPWATCH: Stopwatch = { startTime: null, accumulatedMs: 0, splitsMs: [] };

export function getElapsedMs({ startTime, accumulatedMs }: Stopwatch, now: number): number {
  return accumulatedMs + (startTime === null ? 0 : Math.max(now - startTime, 0));
}

export function toggleStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return {
    ...stopwatch,
    startTime: stopwatch.startTime === null ? now : null,
    accumulatedMs: getElapsedMs(stopwatch, now),
  };
}

export function addLap(stopwatch: Stopwatch, now: number): Stopwatch {
  return { ...stopwatch, splitsMs: [...stopwatch.splitsMs, getElapsedMs(stopwatch, now)] };
}

/** Returns the laps, newest first. A single lap is not marked as the fastest. */
export function getLaps({ splitsMs }: Stopwatch): Lap[] {
  const laps = splitsMs.map((splitMs, index) => ({
    lapNumber: index + 1,
    durationMs: splitMs - (splitsMs[index - 1] ?? 0),
    splitMs,
  }));
  const fastestMs = Math.min(...laps.map((lap) => lap.durationMs));
  return laps.map((lap) => ({ ...lap, isFastest: laps.length > 1 && lap.durationMs === fastestMs })).reverse();
}
