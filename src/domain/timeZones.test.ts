import { findSupportedName, findTimeZoneOption, searchTimeZones } from './timeZones';

test.each([
  ['new york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['são paulo', 'America/Sao_Paulo'],
  ['  INDIA ', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['Birmingham', 'Europe/London'],
  ['UK', 'Europe/London'],
  ['Scotland', 'Europe/London'],
  ['USA', 'America/Chicago'],
  ['utc', 'UTC'],
])('a search for %j finds %s', (query, name) => {
  expect(searchTimeZones(query).map((option) => option.name)).toContain(name);
});

test('a deprecated name resolves to its current zone', () => {
  expect(findTimeZoneOption('Asia/Calcutta')?.name).toBe('Asia/Kolkata');
});

test('a name that the device does not know gives way to an alias', () => {
  const option = { ...findTimeZoneOption('Europe/Kyiv')!, aliases: ['Europe/Unknown', 'Europe/Kiev'] };

  expect(findSupportedName(option)).toBe('Europe/Kiev');
});
