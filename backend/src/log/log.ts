import { pino, type DestinationStream, type Level } from 'pino';

type Fields = Record<string, unknown>;

/** Log ids, never what people typed. Pass an error as `err`. */
export abstract class Log {
  abstract info(fields: Fields, message: string): void;
  abstract warn(fields: Fields, message: string): void;
  abstract error(fields: Fields, message: string): void;
}

/** Addresses, tokens, codes, phone numbers and coordinates, which other people's errors quote. */
const PRIVATE = /\S+@\S+|\S+:\/\/\S+|[\w-]{32,}|\d+\.\d{4,}|\d{6,}/g;

function describeError(error: unknown): Fields {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.slice(0, 500).replace(PRIVATE, '[hidden]'),
    at: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: Level | 'silent', destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { err: describeError },
      redact: ['token', 'pushToken', 'code', 'email', 'phone', 'to', 'lat', 'lng', 'address'],
    },
    destination,
  );
}
