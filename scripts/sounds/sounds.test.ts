import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SOUND_IDS, SOUNDS } from '@/constants/sounds';

import appConfig from '../../app.json';
import { measureLoudness, measurePeak } from './loudness';
import { SAMPLE_RATE } from './synthesis';

const getFilePath = (soundId) => `./assets/sounds/${soundId}.wav`;
const readSamples = (soundId) =>
  new WaveFile(readFileSync(getFilePath(soundId))).getSamples().map((value) => value / 32767);

test('a full-scale 997 Hz sine measures the standard’s -3.01 LUFS', () => {
  const samples = Float64Array.from({ length: SAMPLE_RATE }, (_, index) =>
    Math.sin((2 * Math.PI * 997 * index) / SAMPLE_RATE),
  );

  expect(measureLoudness(samples)).toBeCloseTo(-3.01, 0);
});

test.each(SOUND_IDS)('%s has the common loudness, with headroom', (soundId) => {
  const samples = readSamples(soundId);

  expect(measureLoudness(samples)).toBeCloseTo(-18, 1);
  expect(measurePeak(samples)).toBeLessThan(-5);
});

test.each(SOUND_IDS)('%s lasts as long as the catalogue says', (soundId) => {
  expect((readSamples(soundId).length / SAMPLE_RATE) * 1000).toBeCloseTo(SOUNDS[soundId].durationMs);
});

test('every sound is bundled for the timer’s notification', () => {
  const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

  expect(new Set(sounds)).toEqual(new Set(SOUND_IDS.map(getFilePath)));
});
