import { AudioModule, setAudioModeAsync } from 'expo-audio';

import { createMicrophone } from './microphone';

let mockHasRecording = false;

jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioRecorder: jest.fn(() => ({
      prepareToRecordAsync: async () => (mockHasRecording = true),
      record: jest.fn(),
      stop: jest.fn(),
      release: jest.fn(),
    })),
  },
  RecordingPresets: { LOW_QUALITY: {} },
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: mockHasRecording, delete: () => (mockHasRecording = false) })),
}));

test('a recording left by the previous launch is deleted', () => {
  mockHasRecording = true;

  createMicrophone();

  expect(mockHasRecording).toBe(false);
});

test('closing a session deletes its recording', async () => {
  const session = await createMicrophone().open();
  expect(mockHasRecording).toBe(true);

  await session.close();

  expect(mockHasRecording).toBe(false);
});

test('closing a session returns to playback that mixes with other apps', async () => {
  const session = await createMicrophone().open();

  await session.close();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a failed start does not block the next one', async () => {
  const microphone = createMicrophone();
  AudioModule.AudioRecorder.mockImplementationOnce(() => {
    throw new Error('Microphone in use');
  });
  await expect(microphone.open()).rejects.toThrow('Microphone in use');

  expect(await microphone.open()).not.toBeNull();
});
