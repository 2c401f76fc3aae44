import type { SoundChoice } from '@/constants/sounds';

export function createFakeNotifications() {
  const notifications = {
    isAllowed: true,
    scheduledTimeUp: null as { deadline: number; sound: SoundChoice } | null,
    async scheduleTimeUp(deadline: number, sound: SoundChoice) {
      if (notifications.isAllowed) notifications.scheduledTimeUp = { deadline, sound };
      return notifications.isAllowed;
    },
    async cancelTimeUp() {
      notifications.scheduledTimeUp = null;
    },
  };
  return notifications;
}
