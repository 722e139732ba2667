import {
  fillPath,
  type BodyOf,
  type IdsIn,
  type QueryOf,
  type RouteName,
} from '@family-sos/contract';

type InputOfOne<Name extends RouteName> = Record<IdsIn<Name>, string> &
  ([QueryOf<Name>] extends [undefined] ? { query?: never } : { query: QueryOf<Name> }) &
  ([BodyOf<Name>] extends [undefined] ? { body?: never } : { body: BodyOf<Name> });

/** The ids of a route's path, with its query and body. For several routes, it must suit them all. */
type InputOf<Name extends RouteName> = (
  Name extends unknown ? (input: InputOfOne<Name>) => void : never
) extends (input: infer Input) => void
  ? Input
  : never;

/** The input as a list of arguments, which may be empty for a route that needs nothing. */
export type InputArguments<Name extends RouteName> =
  object extends InputOf<Name> ? [] : [input: InputOf<Name>];

export interface AnyInput {
  query?: Record<string, string | undefined>;
  body?: object;
  [id: string]: unknown;
}

/** The path with its ids filled in and its query added. */
export function addressOf(path: string, input: AnyInput): string {
  const filled = fillPath(path, id => encodeURIComponent(String(input[id])));
  const pairs = Object.entries(input.query ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
