import { currentZoneName, plainText, type InputRule } from '@family-sos/contract';
import { IANAZone } from 'luxon';
import { citiesNamed } from './cities.js';

/** What comes before the city in a zone's name: Europe/, America/Argentina/ and so on. */
const AREAS = [...new Set(Intl.supportedValuesOf('timeZone').map(z => z.replace(/[^/]*$/, '')))];

/** Misleading, though valid: "BST" is Bangladesh, and "GMT" has no summer time. */
const ABBREVIATION = /^(?!utc$)(?:[a-z]{1,4})?(?:[+-].*)?$/i;

const UNKNOWN = { problem: 'Enter the main city of the time zone, like London or New York.' };

const tidied = (timeZone: string): string =>
  currentZoneName(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);

/** "London" is the name of a zone, and so not a guess, unless another zone's main city shares it. */
function zonesOfCity(name: string): Set<string> {
  const named = AREAS.filter(Boolean)
    .map(area => area + name)
    .filter(zone => IANAZone.isValidZone(zone));
  const cities = citiesNamed(name).filter(city => named.length === 0 || city.isMain);
  return new Set([...named, ...cities.map(city => city.timeZone)].map(tidied));
}

/** Takes a zone's name or a city, in any letter case and with or without accents. */
export const readTimeZone: InputRule = typed => {
  const name = plainText(typed)
    .normalize('NFD')
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/\s*\/\s*/g, '/')
    .replace(/\s+/g, '_');
  if (!ABBREVIATION.test(name) && IANAZone.isValidZone(name)) return { value: tidied(name) };
  const [value, ...others] = zonesOfCity(name);
  if (!value) return UNKNOWN;
  if (others.length === 0) return { value };
  return {
    problem: `Several places have that name. Choose one: ${[value, ...others].join(', ')}.`,
  };
};
