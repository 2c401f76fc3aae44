import { clamp, median } from 'es-toolkit';

export const SILENCE_DBFS = -160;
export const MIN_THRESHOLD_DB = 40;
export const MAX_THRESHOLD_DB = 100;
export const DEFAULT_THRESHOLD_DB = 70;

/** The room level that saturates a typical phone microphone. It is an estimate, which calibration makes up for. */
const FULL_SCALE_DB = 105;
const MIN_ROOM_LEVEL_DB = 30;
const CALIBRATION_MARGIN_DB = 12;

/** Returns the RMS level of `samples` (-1 to 1) in dBFS. */
export function measureLevel(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(10 * Math.log10(meanSquare), SILENCE_DBFS);
}

export function estimateRoomLevel(levelDbfs: number): number {
  return Math.max(levelDbfs + FULL_SCALE_DB, MIN_ROOM_LEVEL_DB);
}

/** Returns a threshold a little above the median of `roomLevels`, which a cough or a bang does not move. */
export function calibrateThreshold(roomLevels: readonly number[]): number {
  return clamp(Math.round(median(roomLevels)) + CALIBRATION_MARGIN_DB, MIN_THRESHOLD_DB, MAX_THRESHOLD_DB);
}
