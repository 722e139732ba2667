import type { InputRule } from '@family-sos/contract';
import {
  applyDecorators,
  ValidationPipe,
  type ArgumentMetadata,
  type ValidationError,
} from '@nestjs/common';
import { Transform } from 'class-transformer';
import { IsIn, IsInt, Max, Min, ValidateBy, ValidateIf } from 'class-validator';
import { Refusal } from './refusal.js';

const MAX_TYPED_LENGTH = 1000;
const MAX_DEPTH = 8;
const UNREADABLE = 'The request could not be read.';

class Unreadable {
  constructor(readonly problem: string) {}
}

function read(rule: InputRule, typed: unknown): string | Unreadable {
  if (typeof typed !== 'string') return new Unreadable('Enter this as text.');
  if (typed.length > MAX_TYPED_LENGTH) return new Unreadable('That is too long.');
  const reading = rule(typed);
  return reading.problem === undefined ? reading.value : new Unreadable(reading.problem);
}

/** Text that a person typed. The handler gets it tidied by the rule. Null reads as empty. */
export function Typed(rule: InputRule): PropertyDecorator {
  const problemWith = (value: unknown): string | undefined => {
    const outcome = value === undefined ? read(rule, '') : value;
    return outcome instanceof Unreadable ? outcome.problem : undefined;
  };
  return applyDecorators(
    Transform(({ value }) => (value === undefined ? value : read(rule, value ?? ''))),
    ValidateBy({
      name: 'typed',
      validator: {
        validate: value => problemWith(value) === undefined,
        defaultMessage: field => problemWith(field?.value) ?? '',
      },
    }),
  );
}

export function OneOf(choices: readonly string[]): PropertyDecorator {
  return IsIn(choices, { message: `Choose one of: ${choices.join(', ')}.` });
}

export function WholeNumber({ min, max }: { min: number; max: number }): PropertyDecorator {
  const message = `Choose a whole number from ${min} to ${max}.`;
  return applyDecorators(IsInt({ message }), Min(min, { message }), Max(max, { message }));
}

/** May be left out. Unlike `IsOptional`, it does not let null through. Put it first. */
export function Omittable(): PropertyDecorator {
  return ValidateIf((_, value) => value !== undefined);
}

/** An id or token that the app passes on as it got it. */
export const readOpaque: InputRule = value =>
  /^[!-~]+$/.test(value) ? { value } : { problem: 'This value is missing or damaged.' };

const isDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(inner => isDeeperThan(levels - 1, inner)));

class InputPipe extends ValidationPipe {
  override async transform(value: unknown, about: ArgumentMetadata): Promise<unknown> {
    // Validation recurses, and a body of nothing but brackets would overflow the stack.
    if (isDeeperThan(MAX_DEPTH, value)) throw new Refusal('invalid_input', UNREADABLE);
    return super.transform(value, about);
  }
}

export function inputPipe(): ValidationPipe {
  return new InputPipe({
    whitelist: true,
    transform: true,
    exceptionFactory([error]: ValidationError[]) {
      const [message = UNREADABLE] = Object.values(error?.constraints ?? {});
      return new Refusal('invalid_input', message, error?.property);
    },
  });
}
