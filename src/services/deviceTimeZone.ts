import { getCalendars } from 'expo-localization';

import { FALLBACK_TIME_ZONE, findTimeZoneOption } from '@/domain/timeZones';

/** A device can report no zone, or a bare offset that the server would refuse. */
export function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && findTimeZoneOption(timeZone) ? timeZone : FALLBACK_TIME_ZONE;
}
