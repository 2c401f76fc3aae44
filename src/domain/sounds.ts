import { DEFAULT_SOUNDS, isSoundId, SOUNDS, type SoundChoice, type SoundEvent } from '@/constants/sounds';

import type { SoundPrefs } from './types';

/** Returns the event's default when `soundPrefs` has no entry, or an id that this release does not have. */
export function getSoundChoice(soundPrefs: SoundPrefs, event: SoundEvent): SoundChoice {
  const choice = soundPrefs[event] ?? '';
  return choice === 'none' || isSoundId(choice) ? choice : DEFAULT_SOUNDS[event];
}

export function getSoundName(choice: SoundChoice): string {
  return choice === 'none' ? 'None' : SOUNDS[choice].name;
}
