import { format } from 'date-fns';

import { getLocalDay } from './localDay';
import { getUsableTimeZone } from './usableTimeZone';

test('a zone that the device knows is used as it is', () => {
  expect(getUsableTimeZone('Pacific/Auckland')).toBe('Pacific/Auckland');
});

test('a zone that the device does not know gives the device’s own day', () => {
  const time = new Date('2027-01-15T09:00:00Z');

  expect(getLocalDay(time, 'Europe/Unknown').localDate).toBe(format(time, 'yyyy-MM-dd'));
});
