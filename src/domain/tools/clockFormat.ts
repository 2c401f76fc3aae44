import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

/** "03:30". The minutes do not carry into hours. */
export function formatSeconds(totalSeconds: number): string {
  return [Math.floor(totalSeconds / secondsInMinute), totalSeconds % secondsInMinute]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** "03:30.4". */
export function formatElapsedTime(elapsedMs: number): string {
  const tenths = Math.floor((elapsedMs % millisecondsInSecond) / 100);
  return `${formatSeconds(Math.floor(elapsedMs / millisecondsInSecond))}.${tenths}`;
}
