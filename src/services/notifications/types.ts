import type { SoundChoice } from '@/constants/sounds';

export interface Notifications {
  /**
   * Replaces the timer's notification with one that is shown at `deadline` if the app is in the background.
   * Resolves to false if the device will not show it.
   */
  scheduleTimeUp: (deadline: number, sound: SoundChoice) => Promise<boolean>;
  cancelTimeUp: () => Promise<void>;
}
