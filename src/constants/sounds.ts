import type { SoundPrefs } from '@/domain/types';

/** Each key names a file in assets/sounds, which scripts/generateSounds.ts renders at `durationMs`. */
export const SOUNDS = {
  chime: { name: 'Chime', durationMs: 620 },
  sparkle: { name: 'Sparkle', durationMs: 700 },
  marimba: { name: 'Marimba', durationMs: 560 },
  bubbles: { name: 'Bubbles', durationMs: 460 },
  acorn: { name: 'Acorn drop', durationMs: 520 },
  pop: { name: 'Soft pop', durationMs: 300 },
  raindrop: { name: 'Raindrop', durationMs: 420 },
  frog: { name: 'Frog', durationMs: 660 },
  owl: { name: 'Owl', durationMs: 1500 },
  cuckoo: { name: 'Cuckoo', durationMs: 1700 },
  birdsong: { name: 'Birdsong', durationMs: 2200 },
  harp: { name: 'Harp', durationMs: 1600 },
  lullaby: { name: 'Music box', durationMs: 2400 },
  bowl: { name: 'Singing bowl', durationMs: 2300 },
  fanfare: { name: 'Ta-da', durationMs: 1100 },
} satisfies Record<string, { name: string; durationMs: number }>;

export type SoundId = keyof typeof SOUNDS;
export type SoundChoice = SoundId | 'none';
export type SoundEvent = keyof SoundPrefs;

export function isSoundId(value: string): value is SoundId {
  return Object.hasOwn(SOUNDS, value);
}

export const SOUND_IDS = Object.keys(SOUNDS).filter(isSoundId);

export const SOUND_EVENTS: readonly SoundEvent[] = [
  'pointsGiven',
  'pointsTakenBack',
  'timeUp',
  'tooLoud',
  'pickerWinner',
];

export const SOUND_EVENT_NAMES: Record<SoundEvent, string> = {
  pointsGiven: 'Points given',
  pointsTakenBack: 'Points taken back',
  timeUp: 'Time’s up',
  tooLoud: 'Too loud',
  pickerWinner: 'Picker winner',
};

export const DEFAULT_SOUNDS: Record<SoundEvent, SoundId> = {
  pointsGiven: 'chime',
  pointsTakenBack: 'pop',
  timeUp: 'birdsong',
  tooLoud: 'owl',
  pickerWinner: 'fanfare',
};
