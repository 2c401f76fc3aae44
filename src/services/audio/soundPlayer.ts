import type { SoundPlayer } from './types';

export function createSoundPlayer(): SoundPlayer {
  return {};
}
