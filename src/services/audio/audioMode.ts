import { setAudioModeAsync } from 'expo-audio';

/**
 * Sounds ignore the silent switch: teachers keep their phones on silent, a timer must still be heard, and iOS
 * refuses to record otherwise. iOS resets every omitted field, so each call passes the whole mode.
 */
export function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}
