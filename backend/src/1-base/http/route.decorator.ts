import {
  ROUTES,
  splitRoute,
  type Access,
  type AnswerOf,
  type BodyOf,
  type QueryOf,
  type RouteName,
} from '@family-sos/contract';
import {
  applyDecorators,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  SetMetadata,
  type ExecutionContext,
  type StreamableFile,
} from '@nestjs/common';

const ACCESS = 'access';
const METHODS = { GET: Get, POST: Post, PUT: Put, PATCH: Patch, DELETE: Delete };

/** Nest sends bytes from a `StreamableFile`. */
type Sending<Answer> = [Answer] extends [Uint8Array] ? StreamableFile : Answer;

/** Validation reads null as empty text, so a DTO has no nulls. */
type Validated<Shape> = { [Field in keyof Shape]: Exclude<Shape[Field], null> };

type IsSame<A, B> = [A, keyof A] extends [B, keyof B]
  ? [B, keyof B] extends [A, keyof A]
    ? true
    : false
  : false;

/** Whether one of the parameters is a DTO of just this shape. Bytes are read from the request. */
type HasDto<Given extends unknown[], Shape> = [Shape] extends [Uint8Array | undefined]
  ? true
  : { [Index in keyof Given]: IsSame<Given[Index], Validated<Shape>> }[number];

/** Adds nothing to a handler's type if it has the DTO, and otherwise names the one that it lacks. */
type NeedsDto<Given extends unknown[], Shape> =
  true extends HasDto<Given, Shape> ? unknown : { lacksDto: Shape };

type RouteDecorator<Name extends RouteName> = <
  Handler extends (...given: never[]) => Sending<AnswerOf<Name>> | Promise<Sending<AnswerOf<Name>>>,
>(
  controller: object,
  method: string,
  descriptor: TypedPropertyDescriptor<Handler> &
    NeedsDto<Parameters<Handler>, BodyOf<Name>> &
    NeedsDto<Parameters<Handler>, QueryOf<Name>>,
) => void;

/**
 * Makes a method the handler of a route, with the status and access that the contract gives it. It
 * compiles only if the method takes the route's body and query and returns its answer.
 */
export function Route<Name extends RouteName>(name: Name): RouteDecorator<Name> {
  const { method, path } = splitRoute(name);
  const { status, access } = ROUTES[name];
  return applyDecorators(METHODS[method](path), HttpCode(status), SetMetadata(ACCESS, access));
}

/** Undefined for a handler without `Route`, which is refused to everyone. */
export function accessOf(context: ExecutionContext): Access | undefined {
  return Reflect.getMetadata(ACCESS, context.getHandler()) as Access | undefined;
}
