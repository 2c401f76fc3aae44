import { Mutex } from 'es-toolkit';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { SoundChoice } from '@/constants/sounds';
import { getSoundName } from '@/domain/sounds';

import { createPermissionRequester } from '../permissionRequester';
import type { Notifications } from './types';

const TIME_UP_IDENTIFIER = 'time-up';

const requestPermission = createPermissionRequester(getPermissionsAsync, requestPermissionsAsync);

async function scheduleTimeUp(deadline: number, sound: SoundChoice): Promise<boolean> {
  // app.json bundles these files. Android fixes a channel's sound at creation, so each sound has its own channel.
  const soundFile = sound === 'none' ? null : `${sound}.wav`;
  const channelId = `${TIME_UP_IDENTIFIER}-${sound}`;
  await setNotificationChannelAsync(channelId, {
    name: `Timer (${getSoundName(sound)})`,
    importance: AndroidImportance.HIGH,
    sound: soundFile,
  });
  if (!(await requestPermission()) || deadline <= Date.now()) return false;

  // The app sets no notification handler, so nothing is shown while it is in the foreground.
  await scheduleNotificationAsync({
    identifier: TIME_UP_IDENTIFIER,
    content: { title: 'Time’s up', body: 'Your class timer has finished.', sound: soundFile ?? false },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: deadline, channelId },
  });
  return true;
}

export function createNotifications(): Notifications {
  const mutex = new Mutex();

  // Without it, a cancellation could overtake a schedule that is waiting for the permission.
  async function runInOrder<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    return task().finally(() => mutex.release());
  }

  return {
    scheduleTimeUp: (deadline, sound) => runInOrder(() => scheduleTimeUp(deadline, sound)),
    cancelTimeUp: () => runInOrder(() => cancelScheduledNotificationAsync(TIME_UP_IDENTIFIER)),
  };
}
