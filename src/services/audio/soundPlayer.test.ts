import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { createSoundPlayer } from './soundPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn(), remove: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));

const getNativePlayers = () => createAudioPlayer.mock.results.map((result) => result.value);

beforeEach(() => createAudioPlayer.mockClear());

test('quick repeats of a preloaded sound overlap on separate players', async () => {
  const soundPlayer = createSoundPlayer();
  soundPlayer.preload(['chime']);
  const preloadedPlayers = getNativePlayers();

  soundPlayer.play('chime');
  soundPlayer.play('chime');

  await waitFor(() => expect(preloadedPlayers.map((player) => player.play.mock.calls.length)).toEqual([1, 1, 0, 0]));
});

test('a sound that is no longer chosen is released', () => {
  const soundPlayer = createSoundPlayer();
  soundPlayer.preload(['owl']);

  soundPlayer.preload(['harp']);

  expect(getNativePlayers().map((player) => player.release.mock.calls.length)).toEqual([1, 0]);
});
