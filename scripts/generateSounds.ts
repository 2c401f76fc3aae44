// Renders assets/sounds from the scores in scripts/sounds. The output is deterministic.
import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SOUND_IDS, SOUNDS, type SoundId } from '@/constants/sounds';

import { measureLoudness, measurePeak } from './sounds/loudness';
import { SCORES } from './sounds/scores';
import { renderNotes, SAMPLE_RATE } from './sounds/synthesis';

/** Leaves enough headroom for overlapping sounds not to clip. */
const TARGET_LOUDNESS_LUFS = -18;
const MAX_SAMPLE_VALUE = 32767;

function renderSound(soundId: SoundId): Float64Array {
  const samples = renderNotes(SCORES[soundId], SOUNDS[soundId].durationMs);
  const gain = 10 ** ((TARGET_LOUDNESS_LUFS - measureLoudness(samples)) / 20);
  return samples.map((sample) => sample * gain);
}

for (const soundId of SOUND_IDS) {
  const samples = renderSound(soundId);
  const file = new WaveFile();
  file.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    Int16Array.from(samples, (sample) => Math.round(sample * MAX_SAMPLE_VALUE)),
  );
  writeFileSync(`assets/sounds/${soundId}.wav`, file.toBuffer());
  console.log(`${soundId}: ${measureLoudness(samples).toFixed(1)} LUFS, peak ${measurePeak(samples).toFixed(1)} dBFS`);
}
