import type { ErrorCode } from './errors.js';
import type { Role } from './family.js';

/** A role means that role or better in the family of the route's `:watchId` or `:alertId`. */
export type Access = 'public' | 'signed-in' | Role;

export interface RouteFacts {
  summary: string;
  access: Access;
  /** The status of a success. */
  status: 200 | 201 | 202 | 204;
  /** Besides those that follow from its access and from its having a body or a query. */
  refusals?: ErrorCode[];
}

/** What a route takes and gives. A part that it does not have is left out. */
export interface RouteShapes {
  query?: object;
  body?: object;
  answer?: object;
  /** The body of a refusal, where it has more than the usual fields. */
  refusal?: object;
}

/** `shapes` exists only for the compiler. */
export type RouteEntry<Shapes extends RouteShapes> = RouteFacts & { shapes?: Shapes };

export function route<Shapes extends RouteShapes = object>(facts: RouteFacts): RouteEntry<Shapes> {
  return facts;
}
