import { SOUNDS, type SoundId } from '@/constants/sounds';

export function createFakeSoundPlayer() {
  const playedSoundIds: SoundId[] = [];
  let playbackEndTime = 0;

  return {
    playedSoundIds,
    preload: jest.fn(),
    play(soundId: SoundId) {
      playedSoundIds.push(soundId);
      playbackEndTime = Date.now() + SOUNDS[soundId].durationMs;
    },
    isPlaying: () => Date.now() < playbackEndTime,
  };
}
