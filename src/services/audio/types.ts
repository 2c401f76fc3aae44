import type { SoundId } from '@/constants/sounds';

export interface SoundPlayer {
  /** Loads `soundIds`, so that they start without delay. */
  preload: (soundIds: readonly SoundId[]) => void;
  /** Returns at once. The sound mixes with those already playing, and with other apps' audio. */
  play: (soundId: SoundId) => void;
  isPlaying: () => boolean;
}

export interface MicrophoneSession {
  /** Returns the current RMS level in dBFS, from -160 to 0. */
  readLevel: () => number;
  /** Releases the microphone and deletes any audio that the platform buffered. */
  close: () => Promise<void>;
}

export interface Microphone {
  /** Prompts if the permission is undetermined. Resolves to null if access is denied, and rejects if no microphone can start. */
  open: () => Promise<MicrophoneSession | null>;
  /** Absent in a browser, which has no link to its permission settings. */
  openSettings?: () => void;
}
