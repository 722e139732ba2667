import { createRequire } from 'node:module';
import { currentZoneName, FORMER_ZONE_NAMES, plainText } from '@family-sos/contract';
import type * as Zones from '@vvo/tzdb';
import type * as Towns from 'city-timezones';
import { IANAZone } from 'luxon';

export interface City {
  name: string;
  region: string;
  timeZone: string;
  population: number;
  /** It is one of the largest in its zone. */
  isMain: boolean;
  /** Its name, and then all that it can be found by, as `searchable` gives them. */
  key: string;
  words: string;
}

type Listed = Omit<City, 'key' | 'words'>;

/** Lower-case words, with no accents or punctuation. */
export function searchable(text: string): string {
  return plainText(text)
    .normalize('NFD')
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** The zone list follows each release of the tz database, so it overrules the longer town list. */
function mergeLists(zones: Zones.RawTimeZone[], towns: typeof Towns.cityMapping): Listed[] {
  const countries = new Map(zones.map(zone => [zone.countryCode, zone.countryName]));
  const namesakes = new Map<string, Listed[]>();
  const namesakesOf = (name: string, countryCode: string): Listed[] => {
    const key = `${searchable(name)}/${countryCode}`;
    if (!namesakes.has(key)) namesakes.set(key, []);
    return namesakes.get(key) as Listed[];
  };
  for (const { city, province, country, iso2, timezone, pop } of towns) {
    if (!timezone) continue;
    const region = [province !== city && province, countries.get(iso2) ?? country];
    namesakesOf(city, iso2).push({
      name: city,
      region: region.filter(Boolean).join(', '),
      timeZone: currentZoneName(timezone),
      population: pop,
      isMain: false,
    });
  }
  for (const { name: timeZone, mainCities, countryCode, countryName: region } of zones) {
    for (const name of mainCities.filter(Boolean)) {
      const known = namesakesOf(name, countryCode);
      const onlyTown = known.length === 1 && !known[0]?.isMain ? known[0] : undefined;
      const same = known.find(town => town.timeZone === timeZone) ?? onlyTown;
      if (same) Object.assign(same, { name, timeZone, isMain: true });
      else known.push({ name, region, timeZone, population: 0, isMain: true });
    }
  }
  return [...namesakes.values()].flat();
}

function loadCities(): City[] {
  const require = createRequire(import.meta.url);
  const { rawTimeZones } = require('@vvo/tzdb') as typeof Zones;
  const { cityMapping } = require('city-timezones') as typeof Towns;
  const listed = mergeLists(rawTimeZones, cityMapping);
  const zones = new Set(listed.map(city => city.timeZone));
  const unknown = [...zones].filter(zone => !IANAZone.isValidZone(zone));
  return listed
    .filter(city => !unknown.includes(city.timeZone))
    .sort((a, b) => b.population - a.population)
    .map(city => {
      const { name, region, timeZone } = city;
      const words = [name, region, timeZone, FORMER_ZONE_NAMES[timeZone]].join(' ');
      return { ...city, key: searchable(name), words: ` ${searchable(words)}` };
    });
}

let loaded: City[] | undefined;

/** Largest first. The lists are read on first use, so they cost a starting server nothing. */
const allCities = (): City[] => (loaded ??= loadCities());

export function citiesNamed(name: string): City[] {
  const key = searchable(name);
  return allCities().filter(city => city.key === key);
}

/** Cities of exactly this name, then those that start so, then those in such a region or zone. */
export function searchCities(typed: string): City[] {
  const key = searchable(typed);
  if (!key) return [];
  const wordStarts = key.split(' ').map(word => ` ${word}`);
  const rank = (city: City): number => (city.key === key ? 0 : city.key.startsWith(key) ? 1 : 2);
  return allCities()
    .filter(city => wordStarts.every(start => city.words.includes(start)))
    .sort((a, b) => rank(a) - rank(b));
}
