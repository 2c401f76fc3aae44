import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { getTimezoneOffset } from 'date-fns-tz';
import { deburr } from 'es-toolkit';

export const FALLBACK_TIME_ZONE = 'UTC';

const INFORMAL_COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK Britain England Scotland Wales Northern Ireland',
  US: 'USA',
};

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  description: string;
  /** Every IANA name, current or deprecated, of this country with the same clock. */
  aliases: string[];
  /** Main cities and informal country names, for searching. */
  keywords: string[];
}

/** "America/New_York" becomes "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

const TIME_ZONE_OPTIONS: TimeZoneOption[] = [
  ...rawTimeZones.map(({ name, countryName, alternativeName, countryCode, group, mainCities }) => ({
    name,
    city: getTimeZoneCity(name),
    description: alternativeName.includes(countryName) ? alternativeName : `${countryName} · ${alternativeName}`,
    aliases: [name, ...group],
    keywords: [...mainCities, INFORMAL_COUNTRY_NAMES[countryCode] ?? ''],
  })),
  {
    name: FALLBACK_TIME_ZONE,
    city: 'UTC',
    description: 'Coordinated Universal Time',
    aliases: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'],
    keywords: [],
  },
].sort((first, second) => (first.city < second.city ? -1 : 1));

export function findTimeZoneOption(timeZone: string): TimeZoneOption | undefined {
  return TIME_ZONE_OPTIONS.find((option) => option.aliases.includes(timeZone));
}

function splitIntoWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .split(/[\s/_·,.'’-]+/)
    .filter(Boolean);
}

/** Returns the zones in which each word of `query` starts a word of a city, country or zone name. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const queryWords = splitIntoWords(query);
  if (queryWords.length === 0) return TIME_ZONE_OPTIONS;

  return TIME_ZONE_OPTIONS.filter(({ description, aliases, keywords }) => {
    const words = splitIntoWords([description, ...aliases, ...keywords].join(' '));
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}

/** An older device may know a zone only by a deprecated name, such as Europe/Kiev, or not at all. */
export function findSupportedName({ aliases }: TimeZoneOption): string | undefined {
  return aliases.find((name) => !Number.isNaN(getTimezoneOffset(name)));
}
