import type { RouteShapes } from './route-entry.js';
import type { Routes } from './routes.js';

/** Such as `GET watches/:watchId`. */
export type RouteName = keyof Routes;

export type Method = RouteName extends `${infer First} ${string}` ? First : never;

type PartOf<Name extends RouteName, Part extends keyof RouteShapes, Absent> = Name extends unknown
  ? NonNullable<Routes[Name]['shapes']> extends Record<Part, infer Shape>
    ? Shape
    : Absent
  : never;

export type QueryOf<Name extends RouteName> = PartOf<Name, 'query', undefined>;
export type BodyOf<Name extends RouteName> = PartOf<Name, 'body', undefined>;
export type AnswerOf<Name extends RouteName> = PartOf<Name, 'answer', void>;

/** The names of the ids in a path. */
export type IdsIn<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Id}/${infer Tail}`
    ? Id | IdsIn<Tail>
    : Rest
  : never;

export function splitRoute(name: RouteName): { method: Method; path: string } {
  const [method, path] = name.split(' ') as [Method, string];
  return { method, path };
}

/** Puts something in the place of each `:id` of a path. */
export function fillPath(path: string, valueOf: (id: string) => string): string {
  return path.replace(/:(\w+)/g, (_, id: string) => valueOf(id));
}
