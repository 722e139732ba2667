import { Refusal } from '@family-sos/backend';
import { readImei } from '@family-sos/contract';

/** Returns the clean value of one field of a request, or refuses it. */
type Field<Value> = (value: unknown, name: string) => Value;

function refuse(name: string, wanted: string): never {
  throw new Refusal('invalid_input', `"${name}" must be ${wanted}.`, name);
}

export function oneOf<const Value>(choices: readonly Value[]): Field<Value> {
  return (value, name) =>
    choices.find(choice => choice === value) ?? refuse(name, `one of: ${choices.join(', ')}`);
}

export function numberFrom(min: number, max: number): Field<number> {
  return (value, name) =>
    typeof value === 'number' && value >= min && value <= max
      ? value
      : refuse(name, `a number from ${min} to ${max}`);
}

export function wholeNumberTo(max: number): Field<number> {
  return (value, name) =>
    Number.isInteger(value) ? numberFrom(0, max)(value, name) : refuse(name, 'a whole number');
}

export const imei: Field<string> = (value, name) => {
  const reading = readImei(typeof value === 'string' ? value : '');
  return reading.problem === undefined ? reading.value : refuse(name, 'a string of 15 digits');
};

export function optional<Value>(field: Field<Value>): Field<Value | undefined> {
  return (value, name) => (value === undefined ? undefined : field(value, name));
}

/** Reads a body that has these fields and no others. An absent optional field stays absent. */
export function readBody<Shape extends Record<string, Field<unknown>>>(
  body: unknown,
  shape: Shape,
): { [Name in keyof Shape]: ReturnType<Shape[Name]> } {
  if (Array.isArray(body)) throw new Refusal('invalid_input', 'Send a JSON object.');
  const given = new Map(Object.entries(body ?? {}));
  for (const name of given.keys()) {
    if (Object.hasOwn(shape, name)) continue;
    const known = Object.keys(shape).join(', ') || 'none';
    throw new Refusal('invalid_input', `Unknown field "${name}". The fields are: ${known}.`, name);
  }
  const values = Object.entries(shape).map(([name, field]) => [name, field(given.get(name), name)]);
  return Object.fromEntries(values.filter(([, value]) => value !== undefined)) as {
    [Name in keyof Shape]: ReturnType<Shape[Name]>;
  };
}
