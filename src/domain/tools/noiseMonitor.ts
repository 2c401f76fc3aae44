import { median } from 'es-toolkit';

export const SAMPLE_INTERVAL_MS = 100;

const ALERT_DELAY_MS = 2000;
const ALERT_COOLDOWN_MS = 20_000;
/** How long the app's own sound may still reach the microphone after playback, through a speaker's delay and echo. */
const PLAYBACK_TAIL_MS = 500;
/** Other changes of zone wait this long, so that a bang or a pause for breath does not change the picture. */
const ZONE_CHANGE_DELAY_MS = 1000;
const NEAR_THRESHOLD_DB = 10;
const SMOOTHING_SAMPLE_COUNT = 5;
const HISTORY_SAMPLE_COUNT = 30;

export type NoiseZone = 'quiet' | 'nearThreshold' | 'tooLoud';

export interface NoiseMonitor {
  /** The latest samples in dB, oldest first, for smoothing and calibration. */
  recentLevels: number[];
  /** The smoothed level in dB. */
  level: number;
  zone: NoiseZone;
  /** Whether the latest sample calls for the too-loud sound. */
  shouldAlert: boolean;
  loudDurationMs: number;
  zoneMismatchMs: number;
  cooldownRemainingMs: number;
  playbackTailRemainingMs: number;
}

export interface NoiseSample {
  level: number;
  threshold: number;
  isAppPlaying: boolean;
}

export const INITIAL_NOISE_MONITOR: NoiseMonitor = {
  recentLevels: [],
  level: 0,
  zone: 'quiet',
  shouldAlert: false,
  loudDurationMs: 0,
  zoneMismatchMs: 0,
  cooldownRemainingMs: 0,
  playbackTailRemainingMs: 0,
};

function countDown(remainingMs: number): number {
  return Math.max(remainingMs - SAMPLE_INTERVAL_MS, 0);
}

function updateZone(monitor: NoiseMonitor, measuredZone: NoiseZone): Pick<NoiseMonitor, 'zone' | 'zoneMismatchMs'> {
  const zoneMismatchMs = monitor.zoneMismatchMs + SAMPLE_INTERVAL_MS;
  const isSettled =
    measuredZone === monitor.zone || measuredZone === 'tooLoud' || zoneMismatchMs >= ZONE_CHANGE_DELAY_MS;
  return isSettled ? { zone: measuredZone, zoneMismatchMs: 0 } : { zone: monitor.zone, zoneMismatchMs };
}

/** Advances `monitor` by one `SAMPLE_INTERVAL_MS`. Samples that may hold the app's own sound are skipped. */
export function addNoiseSample(monitor: NoiseMonitor, sample: NoiseSample): NoiseMonitor {
  const cooldownRemainingMs = countDown(monitor.cooldownRemainingMs);
  if (sample.isAppPlaying || monitor.playbackTailRemainingMs > 0) {
    const playbackTailRemainingMs = sample.isAppPlaying ? PLAYBACK_TAIL_MS : countDown(monitor.playbackTailRemainingMs);
    return { ...monitor, shouldAlert: false, cooldownRemainingMs, playbackTailRemainingMs };
  }

  const recentLevels = [...monitor.recentLevels, sample.level].slice(-HISTORY_SAMPLE_COUNT);
  const level = median(recentLevels.slice(-SMOOTHING_SAMPLE_COUNT));
  const loudDurationMs = level > sample.threshold ? monitor.loudDurationMs + SAMPLE_INTERVAL_MS : 0;
  const isTooLoud = loudDurationMs >= ALERT_DELAY_MS;
  const lowerZone = level > sample.threshold - NEAR_THRESHOLD_DB ? 'nearThreshold' : 'quiet';
  const shouldAlert = isTooLoud && cooldownRemainingMs === 0;

  return {
    ...updateZone(monitor, isTooLoud ? 'tooLoud' : lowerZone),
    recentLevels,
    level,
    shouldAlert,
    loudDurationMs,
    cooldownRemainingMs: shouldAlert ? ALERT_COOLDOWN_MS : cooldownRemainingMs,
    playbackTailRemainingMs: 0,
  };
}
