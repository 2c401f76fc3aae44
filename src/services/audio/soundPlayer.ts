import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { SOUND_FILES } from '@/constants/soundFiles';
import { SOUNDS, type SoundId } from '@/constants/sounds';

import { setAudioMode } from './audioMode';
import type { SoundPlayer } from './types';

/** A native player plays one sound at a time. Short sounds are the ones that quick awards overlap. */
const MAX_SHORT_SOUND_MS = 1000;
const SHORT_SOUND_POOL_SIZE = 4;

function createPool(soundId: SoundId): AudioPlayer[] {
  const length = SOUNDS[soundId].durationMs <= MAX_SHORT_SOUND_MS ? SHORT_SOUND_POOL_SIZE : 1;
  // By default, iOS deactivates the audio session after each sound, which would stop the noise meter's recorder.
  return Array.from({ length }, () => createAudioPlayer(SOUND_FILES[soundId], { keepAudioSessionActive: true }));
}

function releasePlayer(player: AudioPlayer): void {
  player.remove();
  player.release();
}

export function createSoundPlayer(): SoundPlayer {
  const audioModeReady = setAudioMode({ allowsRecording: false });
  const pools = new Map<SoundId, AudioPlayer[]>();
  let playbackEndTime = 0;

  function getPool(soundId: SoundId): AudioPlayer[] {
    const pool = pools.get(soundId) ?? createPool(soundId);
    pools.set(soundId, pool);
    return pool;
  }

  async function startPlayback(soundId: SoundId): Promise<void> {
    await audioModeReady;
    const pool = getPool(soundId);
    const leastRecentPlayer = pool.shift();
    if (!leastRecentPlayer) return;
    pool.push(leastRecentPlayer);
    await leastRecentPlayer.seekTo(0);
    leastRecentPlayer.play();
  }

  return {
    preload(soundIds) {
      soundIds.forEach(getPool);
      for (const [soundId, pool] of pools) {
        if (soundIds.includes(soundId)) continue;
        pool.forEach(releasePlayer);
        pools.delete(soundId);
      }
    },
    play(soundId) {
      playbackEndTime = Math.max(playbackEndTime, Date.now() + SOUNDS[soundId].durationMs);
      startPlayback(soundId).catch((error: unknown) => console.warn(`Playback of ${soundId} failed`, error));
    },
    isPlaying: () => Date.now() < playbackEndTime,
  };
}
