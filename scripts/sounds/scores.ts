import type { SoundId } from '@/constants/sounds';

import { createGlideVoice, createStruckVoice, getFrequency, type Note, type Overtone } from './synthesis';

// prettier-ignore
const TIMBRES = {
  bell: [[1, 1], [2, 0.25], [2.76, 0.12], [5.4, 0.04]],
  wood: [[1, 1], [4, 0.3], [9.2, 0.05]],
  string: [[1, 1], [2, 0.45], [3, 0.2], [4, 0.08]],
  bowl: [[1, 1], [1.004, 0.4], [2.71, 0.35], [5.15, 0.08]],
  flute: [[1, 1], [2, 0.18], [3, 0.05]],
  horn: [[1, 1], [2, 0.55], [3, 0.3], [4, 0.14], [5, 0.05]],
} satisfies Record<string, Overtone[]>;

interface Melody {
  timbre: keyof typeof TIMBRES;
  /** Seconds between the starts of two notes. */
  interval: number;
  decayTime: number;
}

function createMelody(midiNotes: number[], { timbre, interval, decayTime }: Melody): Note[] {
  return midiNotes.map((midiNote, index) => ({
    startTime: index * interval,
    voice: createStruckVoice(getFrequency(midiNote), TIMBRES[timbre], decayTime),
  }));
}

type GlideRow = [startTime: number, duration: number, startFrequency: number, endFrequency: number];

function createGlides(rows: GlideRow[], overtones?: Overtone[]): Note[] {
  return rows.map(([startTime, duration, startFrequency, endFrequency]) => ({
    startTime,
    voice: createGlideVoice({ startFrequency, endFrequency, duration, overtones }),
  }));
}

function createChord(startTime: number, duration: number, midiNotes: number[]): Note[] {
  const rows = midiNotes.map(getFrequency).map((frequency): GlideRow => [startTime, duration, frequency, frequency]);
  return createGlides(rows, TIMBRES.horn);
}

function createCroak(startTime: number, frequency: number): Note[] {
  return Array.from({ length: 8 }, (_, index) => ({
    startTime: startTime + index * 0.026,
    voice: createStruckVoice(frequency + index * 14, TIMBRES.string, 0.02),
    gain: Math.sin((Math.PI * (index + 1)) / 9),
  }));
}

/** No score holds or repeats one tone at an even pace, since that is what an alarm does. */
// prettier-ignore
export const SCORES: Record<SoundId, Note[]> = {
  chime: createMelody([79, 84], { timbre: 'bell', interval: 0.09, decayTime: 0.2 }),
  sparkle: createMelody([84, 88, 91, 93, 96], { timbre: 'bell', interval: 0.055, decayTime: 0.16 }),
  marimba: createMelody([72, 76, 79], { timbre: 'wood', interval: 0.09, decayTime: 0.14 }),
  bubbles: createGlides([[0, 0.12, 420, 760], [0.11, 0.12, 560, 980], [0.23, 0.16, 700, 1320]]),
  acorn: [0, 0.15, 0.25, 0.32].map((startTime, index) => ({
    startTime,
    voice: createStruckVoice(getFrequency(74 + 2 * index), TIMBRES.wood, 0.07),
    gain: 0.85 ** index,
  })),
  pop: createGlides([[0, 0.22, 440, 500]], TIMBRES.flute),
  raindrop: createGlides([[0, 0.14, 620, 1150], [0.17, 0.18, 560, 900]]),
  frog: [...createCroak(0, 400), ...createCroak(0.3, 500)],
  owl: createGlides([[0, 0.36, 470, 440], [0.5, 0.17, 430, 450], [0.7, 0.72, 460, 400]], TIMBRES.flute),
  cuckoo: createGlides(
    [[0, 0.22, 730, 745], [0.25, 0.42, 595, 580], [0.9, 0.22, 730, 745], [1.15, 0.48, 595, 580]],
    TIMBRES.flute,
  ),
  birdsong: createGlides([
    [0, 0.14, 1700, 2400], [0.18, 0.14, 1800, 2550], [0.42, 0.3, 2500, 1650],
    [0.88, 0.07, 2300, 2000], [0.96, 0.07, 2400, 2100], [1.04, 0.07, 2500, 2200], [1.12, 0.07, 2600, 2300],
    [1.3, 0.2, 1500, 2050], [1.56, 0.14, 2350, 1900], [1.76, 0.36, 1750, 2600],
  ]),
  harp: createMelody([60, 64, 67, 69, 72, 76, 79, 84], { timbre: 'string', interval: 0.075, decayTime: 0.4 }),
  lullaby: createMelody([84, 79, 81, 76, 79, 86, 84], { timbre: 'bell', interval: 0.24, decayTime: 0.35 }),
  bowl: [{ startTime: 0, voice: createStruckVoice(getFrequency(69), TIMBRES.bowl, 0.85) }],
  fanfare: [...createChord(0, 0.17, [67, 71, 74]), ...createChord(0.15, 0.9, [67, 72, 76, 79])],
};
