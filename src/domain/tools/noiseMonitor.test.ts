import { calibrateThreshold, measureLevel } from './noiseLevel';
import { addNoiseSample, INITIAL_NOISE_MONITOR, SAMPLE_INTERVAL_MS } from './noiseMonitor';

const QUIET = { level: 50 };
const LOUD = { level: 85 };

/** Returns the monitor after each sample of `periods`, at a threshold of 70 dB. */
function runMonitor(...periods) {
  let monitor = INITIAL_NOISE_MONITOR;
  return periods
    .flatMap((period) => Array(period.durationMs / SAMPLE_INTERVAL_MS).fill(period))
    .map(
      ({ level, isAppPlaying = false }) => (monitor = addNoiseSample(monitor, { level, isAppPlaying, threshold: 70 })),
    );
}

const countAlerts = (monitors) => monitors.filter((monitor) => monitor.shouldAlert).length;

test('two seconds above the threshold give an alert', () => {
  expect(countAlerts(runMonitor({ ...LOUD, durationMs: 2000 }))).toBe(1);
});

test('less than two seconds above the threshold give no alert', () => {
  const quietPeriod = { ...QUIET, durationMs: 3000 };

  expect(countAlerts(runMonitor(quietPeriod, { ...LOUD, durationMs: 1900 }, quietPeriod))).toBe(0);
});

test('a 300 ms bang does not change the zone', () => {
  const quietPeriod = { ...QUIET, durationMs: 3000 };
  const monitors = runMonitor(quietPeriod, { level: 105, durationMs: 300 }, quietPeriod);

  expect(new Set(monitors.map((monitor) => monitor.zone))).toEqual(new Set(['quiet']));
});

test('a pause for breath does not restart the two seconds', () => {
  const loudPeriod = { ...LOUD, durationMs: 1000 };

  expect(countAlerts(runMonitor(loudPeriod, { ...QUIET, durationMs: 200 }, loudPeriod))).toBe(1);
});

test('a loud minute gives three alerts', () => {
  expect(countAlerts(runMonitor({ ...LOUD, durationMs: 60_000 }))).toBe(3);
});

test('the app’s own sound and its echo give no alert', () => {
  const monitors = runMonitor({ ...LOUD, durationMs: 5000, isAppPlaying: true }, { ...LOUD, durationMs: 2000 });

  expect(countAlerts(monitors)).toBe(0);
});

test('a level within 10 dB of the threshold is near it', () => {
  expect(runMonitor({ level: 62, durationMs: 1500 }).at(-1).zone).toBe('nearThreshold');
});

test('the zone is quiet again soon after the room is', () => {
  expect(runMonitor({ ...LOUD, durationMs: 3000 }, { ...QUIET, durationMs: 1500 }).at(-1).zone).toBe('quiet');
});

test('calibration ignores a bang', () => {
  expect(calibrateThreshold([55, 55, 100, 55, 55])).toBe(67);
});

test('calibration stays within the slider’s range', () => {
  expect(calibrateThreshold([99])).toBe(100);
});

test('digital silence measures a finite level', () => {
  expect(measureLevel(new Float32Array(16))).toBe(-160);
});
