import { SAMPLE_RATE } from './synthesis';

const WINDOW_LENGTH = 0.4 * SAMPLE_RATE;

interface Biquad {
  feedforward: [number, number, number];
  feedback: [number, number];
}

function createBiquad(frequency: number, quality: number, gains: { low: number; band: number; high: number }): Biquad {
  const tangent = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
  const [low, band] = [tangent * tangent, tangent / quality];
  const scale = 1 + band + low;
  return {
    feedforward: [
      (gains.high + gains.band * band + gains.low * low) / scale,
      (2 * (gains.low * low - gains.high)) / scale,
      (gains.high - gains.band * band + gains.low * low) / scale,
    ],
    feedback: [(2 * (low - 1)) / scale, (1 - band + low) / scale],
  };
}

/** The K-weighting of ITU-R BS.1770: a 4 dB high shelf, then a high-pass filter. */
const K_WEIGHTING = [
  createBiquad(1682, 0.7072, { low: 1, band: 1.2587, high: 1.5849 }),
  createBiquad(38.14, 0.5003, { low: 0, band: 0, high: 1 }),
];

function applyBiquad(samples: Float64Array, { feedforward, feedback }: Biquad): Float64Array {
  let firstDelay = 0;
  let secondDelay = 0;
  return samples.map((input) => {
    const output = feedforward[0] * input + firstDelay;
    firstDelay = feedforward[1] * input - feedback[0] * output + secondDelay;
    secondDelay = feedforward[2] * input - feedback[1] * output;
    return output;
  });
}

/** Returns the maximum momentary loudness (the loudest 400 ms) in LUFS, which suits sounds this short. */
export function measureLoudness(samples: Float64Array): number {
  const squares = K_WEIGHTING.reduce(applyBiquad, samples).map((sample) => sample * sample);
  let windowSum = 0;
  let maxWindowSum = 0;
  squares.forEach((square, index) => {
    windowSum += square - (squares[index - WINDOW_LENGTH] ?? 0);
    maxWindowSum = Math.max(maxWindowSum, windowSum);
  });
  return -0.691 + 10 * Math.log10(maxWindowSum / WINDOW_LENGTH);
}

/** Returns the peak in dBFS. */
export function measurePeak(samples: Float64Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}
