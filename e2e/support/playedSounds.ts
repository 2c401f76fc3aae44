import type { Page } from '@playwright/test';
import { minBy } from 'es-toolkit';

import { SOUND_IDS, SOUNDS, type SoundId } from '@/constants/sounds';

/** Call before opening the page. Returns a function that lists the sounds played, identified by their durations. */
export async function recordPlayedSounds(page: Page) {
  const playedSoundIds: (SoundId | undefined)[] = [];
  await page.exposeFunction('reportSoundStart', (durationMs: number) => {
    playedSoundIds.push(minBy([...SOUND_IDS], (soundId) => Math.abs(SOUNDS[soundId].durationMs - durationMs)));
  });
  await page.addInitScript(`{
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...parameters) {
      reportSoundStart(this.buffer.duration * 1000);
      return start.apply(this, parameters);
    };
  }`);
  return () => [...playedSoundIds];
}
