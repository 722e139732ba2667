import { plainText, type InputRule } from '@family-sos/contract';
import { IANAZone } from 'luxon';

/** What comes before the city in a zone's name: Europe/, America/Argentina/ and so on. */
const AREAS = [...new Set(Intl.supportedValuesOf('timeZone').map(z => z.replace(/[^/]*$/, '')))];

/** Misleading, though valid: "BST" is Bangladesh, and "GMT" has no summer time. */
const ABBREVIATION = /^(?!utc$)(?:[a-z]{1,4})?(?:[+-].*)?$/i;

/** Takes a zone's name or only its city, in any letter case and with or without accents. */
export const readTimeZone: InputRule = typed => {
  const name = plainText(typed)
    .normalize('NFD')
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/\s*\/\s*/g, '/')
    .replace(/\s+/g, '_');
  const timeZone = [
    ...AREAS.filter(Boolean).map(area => area + name),
    ...(ABBREVIATION.test(name) ? [] : [name]),
  ].find(zone => IANAZone.isValidZone(zone));
  return timeZone
    ? { value: new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone }
    : { problem: 'Enter the main city of the time zone, like London or New York.' };
};
