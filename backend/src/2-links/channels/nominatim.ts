import { metresBetween } from '@family-sos/contract';
import { askForJson, endpointOf } from './look-up-server.js';
import type { Geocoder, Place } from './look-ups.js';

const ZOOM = { building: 18, street: 16, neighbourhood: 14, town: 10 };
/** It answers with the nearest mapped thing, which in open country is a long way off. */
const FARTHEST_STREET_M = 500;
const MAX_ADDRESS_LENGTH = 120;

interface Answer {
  lat?: unknown;
  lon?: unknown;
  address?: Record<string, unknown>;
}

function zoomFor({ accuracyM }: Place): number {
  if (accuracyM <= 150) return ZOOM.building;
  if (accuracyM <= 500) return ZOOM.street;
  return accuracyM <= 1500 ? ZOOM.neighbourhood : ZOOM.town;
}

function addressLine({ lat, lon, address }: Answer, place: Place): string {
  const first = (...fields: string[]) =>
    fields.map(field => address?.[field]).find(part => typeof part === 'string');
  const zoom = zoomFor(place);
  const isClose = metresBetween(place, { lat: Number(lat), lng: Number(lon) }) <= FARTHEST_STREET_M;
  const road = zoom >= ZOOM.street && isClose && first('road');
  const number = zoom >= ZOOM.building && first('house_number');
  const local = road
    ? `${number || ''} ${road}`
    : zoom >= ZOOM.neighbourhood && first('suburb', 'hamlet');
  const line = [local, first('village', 'town', 'city', 'municipality', 'county')]
    .filter(Boolean)
    .join(', ');
  // Anyone can edit the map, and the line goes into texts and calls.
  const tidy = line.replace(/[\s\p{Cc}\p{Cs}\p{Bidi_Control}]+/gu, ' ').trim();
  return [...tidy].slice(0, MAX_ADDRESS_LENGTH).join('');
}

/** `url` is the base address of a Nominatim server. */
export function nominatimGeocoder(url: string): Geocoder {
  const endpoint = endpointOf(url, 'reverse', 'https://host/');
  return {
    async addressOf(place, signal) {
      const question = new URL(endpoint);
      const { searchParams } = question;
      searchParams.set('format', 'jsonv2');
      searchParams.set('lat', place.lat.toFixed(6));
      searchParams.set('lon', place.lng.toFixed(6));
      searchParams.set('zoom', String(zoomFor(place)));
      if (!searchParams.has('accept-language')) searchParams.set('accept-language', 'en');

      const { status, answer } = await askForJson(question, signal);
      if (status !== 200) throw new Error(`The address server answered ${status}`);
      // No match is a 200 with an error.
      if ('error' in answer) return null;
      if (!('address' in answer)) throw new Error('The address server answered with no address');
      return addressLine(answer as Answer, place) || null;
    },
  };
}
