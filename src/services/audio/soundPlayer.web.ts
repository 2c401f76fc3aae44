import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';

import { SOUND_FILES } from '@/constants/soundFiles';
import type { SoundId } from '@/constants/sounds';

import type { SoundPlayer } from './types';

/** A browser holds playback until the page's first gesture. A sound delayed for longer than this is dropped. */
const MAX_START_DELAY_MS = 2000;

function createAudioContext(): AudioContext {
  const context = new AudioContext();
  // Safari only resumes a context inside a gesture, and a timer ends outside one.
  for (const eventType of ['click', 'keydown']) {
    document.addEventListener(eventType, () => void context.resume(), { capture: true });
  }
  return context;
}

/** Uses Web Audio, since the media elements behind expo-audio start late and cannot overlap themselves. */
export function createSoundPlayer(): SoundPlayer {
  const getContext = once(createAudioContext);
  const buffers = new Map<SoundId, AudioBuffer>();
  let activeSourceCount = 0;

  async function loadBuffer(soundId: SoundId): Promise<AudioBuffer> {
    const loadedBuffer = buffers.get(soundId);
    if (loadedBuffer) return loadedBuffer;
    const response = await fetch(Asset.fromModule(SOUND_FILES[soundId]).uri);
    const buffer = await getContext().decodeAudioData(await response.arrayBuffer());
    buffers.set(soundId, buffer);
    return buffer;
  }

  async function startPlayback(soundId: SoundId): Promise<void> {
    const context = getContext();
    const requestTime = Date.now();
    const [buffer] = await Promise.all([loadBuffer(soundId), context.resume()]);
    if (Date.now() - requestTime > MAX_START_DELAY_MS) return;

    const source = new AudioBufferSourceNode(context, { buffer });
    source.addEventListener('ended', () => activeSourceCount--);
    source.connect(context.destination);
    source.start();
    activeSourceCount++;
  }

  return {
    preload(soundIds) {
      Promise.all(soundIds.map(loadBuffer)).catch((error: unknown) => console.warn('Sound preload failed', error));
    },
    play(soundId) {
      startPlayback(soundId).catch((error: unknown) => console.warn(`Playback of ${soundId} failed`, error));
    },
    isPlaying: () => activeSourceCount > 0,
  };
}
