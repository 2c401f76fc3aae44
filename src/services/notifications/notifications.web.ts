import { asyncNoop } from 'es-toolkit';

import type { Notifications } from './types';

/** A background tab keeps running and plays the timer's sound itself, so the web app shows no notification. */
export function createNotifications(): Notifications {
  return { scheduleTimeUp: () => Promise.resolve(false), cancelTimeUp: asyncNoop };
}
