import {
  describeCoordinates,
  describeSpan,
  POSITION_FRESH_MS,
  speakSpan,
  type Position,
} from '@family-sos/contract';

/** What is known of where the wearer is. */
export interface Whereabouts {
  position: Position | null;
  homeAddress: string | null;
  now: number;
}

const NO_POSITION = 'No position is known.';

/** Nothing for a position that is current. */
function staleAgeOf(position: Position, now: number): number | undefined {
  const age = now - Date.parse(position.recordedAt);
  return age > POSITION_FRESH_MS ? age : undefined;
}

function labelOf(position: Position, now: number, span: (ms: number) => string): string {
  const age = staleAgeOf(position, now);
  return age ? `Last known position, ${span(age)} old` : 'Position';
}

/** The home address is given only when no position is current. */
function homeOf({ position, homeAddress, now }: Whereabouts): string[] {
  const isCurrent = position && !staleAgeOf(position, now);
  return homeAddress && !isCurrent ? [`Home address: ${homeAddress}.`] : [];
}

export interface WrittenPlace {
  /** The sentences up to the one that says where to go. */
  place: string;
  /** As much of their start as a reader cannot do without. */
  essence: string;
  /** The same in as few characters as will do. */
  brief: string;
  /** The home address behind an old position, and the link. */
  more: string[];
}

/** Enough for a house number and a street. */
const START_OF_ADDRESS = /^.{0,28}/su;

/** `mapLink` is a URL with `{lat}` and `{lng}` in it. */
export function writePlace(where: Whereabouts, mapLink: string | null): WrittenPlace {
  const { position, homeAddress, now } = where;
  if (!position) {
    const place = [NO_POSITION, ...homeOf(where)].join(' ');
    const street = homeAddress?.match(START_OF_ADDRESS)?.[0];
    return street
      ? {
          place,
          essence: `${NO_POSITION} Home address: ${street}`,
          brief: `home: ${street}`,
          more: [],
        }
      : { place, essence: place, brief: 'position unknown', more: [] };
  }
  const coordinates = describeCoordinates(position);
  const near = position.address ? `near ${position.address}, ` : '';
  const link = mapLink
    ?.replaceAll('{lat}', position.lat.toFixed(5))
    .replaceAll('{lng}', position.lng.toFixed(5));
  const essence = `${labelOf(position, now, describeSpan)}: ${near}${coordinates}`;
  return {
    place: `${essence} (within ${position.accuracyM} m).`,
    essence,
    brief: staleAgeOf(position, now) ? `last seen ${coordinates}` : coordinates,
    more: [...homeOf(where), ...(link ? [link] : [])],
  };
}

export function speakPlace(where: Whereabouts): string {
  const { position, now } = where;
  if (!position) return [NO_POSITION, ...homeOf(where)].join(' ');
  const place = position.address ? `near ${position.address}` : describeCoordinates(position);
  const doubt = position.source === 'cell' ? 'roughly ' : '';
  return [`${labelOf(position, now, speakSpan)}: ${doubt}${place}.`, ...homeOf(where)].join(' ');
}
