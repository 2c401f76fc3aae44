import { getTimezoneOffset } from 'date-fns-tz';
import { memoize } from 'es-toolkit';

/**
 * Returns `timeZone`, or the device's own zone if its database lacks that name. An older phone does not know
 * Europe/Kyiv, which a teacher's browser may have set, and date-fns-tz throws for an unknown name.
 */
export const getUsableTimeZone: (timeZone: string) => string = memoize((timeZone: string) =>
  Number.isNaN(getTimezoneOffset(timeZone)) ? new Intl.DateTimeFormat().resolvedOptions().timeZone : timeZone,
);
