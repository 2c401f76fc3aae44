import { sumBy } from 'es-toolkit';

export const SAMPLE_RATE = 24_000;

const FADE_OUT_SECONDS = 0.08;
/** Partials above this frequency would alias. */
const MAX_FREQUENCY_HZ = SAMPLE_RATE * 0.45;

/** Returns the amplitude at `time` seconds from the start of the voice. */
export type Voice = (time: number) => number;

export interface Note {
  startTime: number;
  voice: Voice;
  gain?: number;
}

/** A frequency ratio to the fundamental, and its amplitude. */
export type Overtone = readonly [ratio: number, amplitude: number];

export function getFrequency(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** A struck or plucked note, whose higher overtones decay faster. */
export function createStruckVoice(frequency: number, overtones: readonly Overtone[], decayTime: number): Voice {
  const attackTime = 0.004;
  const audibleOvertones = overtones.filter(([ratio]) => ratio * frequency < MAX_FREQUENCY_HZ);
  return (time) =>
    Math.min(time / attackTime, 1) *
    sumBy(
      audibleOvertones,
      ([ratio, amplitude]) =>
        amplitude * Math.exp((-time * Math.sqrt(ratio)) / decayTime) * Math.sin(2 * Math.PI * ratio * frequency * time),
    );
}

interface Glide {
  startFrequency: number;
  endFrequency: number;
  duration: number;
  overtones?: readonly Overtone[];
}

/** A whistled or blown note, whose pitch moves linearly and whose amplitude rises and falls smoothly. */
export function createGlideVoice({ startFrequency, endFrequency, duration, overtones = [[1, 1]] }: Glide): Voice {
  return (time) => {
    if (time >= duration) return 0;
    const phase = 2 * Math.PI * time * (startFrequency + ((endFrequency - startFrequency) * time) / (2 * duration));
    const envelope = Math.sin(Math.PI * (time / duration) ** 0.6) ** 2;
    return envelope * sumBy(overtones, ([ratio, amplitude]) => amplitude * Math.sin(ratio * phase));
  };
}

/** Mixes `notes`, and fades the end to zero so that it does not click. */
export function renderNotes(notes: readonly Note[], durationMs: number): Float64Array {
  const length = (SAMPLE_RATE * durationMs) / 1000;
  return Float64Array.from({ length }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const fade = Math.min((length - 1 - index) / SAMPLE_RATE / FADE_OUT_SECONDS, 1);
    return (
      fade * sumBy(notes, ({ startTime, voice, gain = 1 }) => (time < startTime ? 0 : gain * voice(time - startTime)))
    );
  });
}
