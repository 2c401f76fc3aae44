import { Mutex } from 'es-toolkit';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { SILENCE_DBFS } from '@/domain/tools/noiseLevel';

import { createPermissionRequester } from '../permissionRequester';
import { setAudioMode } from './audioMode';
import type { Microphone, MicrophoneSession } from './types';

const isAndroid = Platform.OS === 'android';
const { ios, android, ...commonOptions } = RecordingPresets.LOW_QUALITY;
/** The native constructor takes the platform's options at the top level. */
const RECORDING_OPTIONS = {
  ...commonOptions,
  ...(isAndroid ? android : ios),
  numberOfChannels: 1,
  isMeteringEnabled: true,
};
/** Android meters the peak and iOS the average. The peaks of speech are about 12 dB above its average. */
const METERING_OFFSET_DB = isAndroid ? -12 : 0;

/** expo-audio can only meter while it records to a file in this directory, and never deletes the file. */
function deleteRecordings(): void {
  const directory = new Directory(Paths.cache, isAndroid ? 'Audio' : 'ExpoAudio');
  if (directory.exists) directory.delete();
}

export function createMicrophone(): Microphone {
  const requestPermission = createPermissionRequester(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
  // Sessions share the audio mode and the directory, so each waits until the previous one has closed.
  const sessionLock = new Mutex();
  // A recording remains if the app was terminated during a session.
  deleteRecordings();

  async function openSession(): Promise<MicrophoneSession> {
    await sessionLock.acquire();
    let recorder: AudioRecorder | undefined;

    async function close(): Promise<void> {
      try {
        await recorder?.stop();
        recorder?.release();
        deleteRecordings();
        await setAudioMode({ allowsRecording: false });
      } finally {
        sessionLock.release();
      }
    }

    try {
      await setAudioMode({ allowsRecording: true });
      recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await close();
      throw error;
    }
    return { readLevel: () => (recorder?.getStatus().metering ?? SILENCE_DBFS) + METERING_OFFSET_DB, close };
  }

  return {
    open: async () => ((await requestPermission()) ? openSession() : null),
    openSettings: () => void Linking.openSettings(),
  };
}
