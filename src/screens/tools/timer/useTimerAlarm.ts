import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { getSoundChoice } from '@/domain/sounds';
import { finishTimer } from '@/domain/tools/timer';
import { usePlaySound } from '@/hooks/usePlaySound';
import { useTeacher } from '@/hooks/useTeacher';
import { announceMessage } from '@/services/screenReader';

import { useTimer } from './useTimer';

/** Noticing the deadline later than this means that the app was suspended when it passed. */
const MAX_FOREGROUND_DELAY_MS = 1500;
/** After a longer delay the class has moved on, and the sound would only startle it. */
const MAX_SOUND_DELAY_MS = millisecondsInMinute;

/** Calls `onDeadline` once, as soon after `deadline` as the app runs. Returns a function that cancels this. */
function watchDeadline(deadline: number, onDeadline: () => void): () => void {
  // A timeout is punctual in a background tab, but stands still while the device sleeps. The interval covers that.
  const timeout = setTimeout(checkDeadline, deadline - Date.now() + 1);
  const interval = setInterval(checkDeadline, millisecondsInSecond);

  function clearTimers(): void {
    clearTimeout(timeout);
    clearInterval(interval);
  }

  function checkDeadline(): void {
    if (Date.now() < deadline) return;
    clearTimers();
    onDeadline();
  }

  return clearTimers;
}

/** Finishes the timer at its deadline with one sound: the app's own, or the notification's in the background. */
export function useTimerAlarm(): void {
  const { notifications } = useServices();
  const { timer, setTimer } = useTimer();
  const playSound = usePlaySound();
  const sound = getSoundChoice(useTeacher().soundPrefs, 'timeUp');
  const deadline = timer.status === 'running' ? timer.deadline : null;

  const raiseAlarm = useEffectEvent((isAudible: boolean) => {
    setTimer(finishTimer(timer));
    announceMessage('Time’s up');
    if (isAudible) playSound('timeUp');
  });

  useEffect(() => {
    if (deadline === null) return;
    // A deadline that passed while the app was closed had its notification from the previous launch.
    if (deadline <= Date.now()) return watchDeadline(deadline, () => raiseAlarm(false));

    let hasNotification = false;
    notifications.scheduleTimeUp(deadline, sound).then((isScheduled) => (hasNotification = isScheduled), console.warn);

    const cancelWatch = watchDeadline(deadline, () => {
      const delayMs = Date.now() - deadline;
      const wasInBackground = AppState.currentState === 'background' || delayMs > MAX_FOREGROUND_DELAY_MS;
      raiseAlarm(!(hasNotification && wasInBackground) && delayMs <= MAX_SOUND_DELAY_MS);
    });

    return () => {
      cancelWatch();
      // Android also unmounts the app when it destroys a background activity, and the notification must survive that.
      if (AppState.currentState !== 'background') notifications.cancelTimeUp().catch(console.warn);
    };
  }, [deadline, notifications, sound]);
}
