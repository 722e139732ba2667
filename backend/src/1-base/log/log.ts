import { pino, type DestinationStream, type Level } from 'pino';

type Fields = Record<string, unknown>;

/** Log ids, never what people typed. Pass an error as `err`. */
export abstract class Log {
  abstract debug(fields: Fields, message: string): void;
  abstract info(fields: Fields, message: string): void;
  abstract warn(fields: Fields, message: string): void;
  abstract error(fields: Fields, message: string): void;
}

/** Quotations, addresses, tokens, codes, phone numbers and coordinates. */
const PRIVATE =
  /["“].*["”]|(?<!\w)'.*'|[^\s@]+@\S+|\w+:\/\/\S+|[\w-]{32,}|\b[A-Z2-9]{8}\b|\d[\d\s().,-]{3,}\d/gs;

const MAX_MESSAGE_LENGTH = 500;

/** A long message is not one of ours, and cutting it could leave a quotation open. */
const hidePrivate = (message: string): string =>
  message.length > MAX_MESSAGE_LENGTH ? '[hidden]' : message.replace(PRIVATE, '[hidden]');

/** Why something failed, in a few words that hold nobody's data. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown';
  return 'code' in error ? String(error.code) : hidePrivate(error.message);
}

/** The fields of pg's, nodemailer's and the system's errors that never hold anyone's data. */
const HARMLESS = ['code', 'syscall', 'responseCode', 'table', 'column', 'constraint', 'routine'];

/**
 * An error with a code comes from a library or a peer, whose message may quote anything that was
 * sent, so the code stands for it. Other messages are kept, less whatever looks private.
 */
function describeError(error: unknown, depth = 0): Fields {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause } = error;
  const fields = Object.entries(error).filter(([field]) => HARMLESS.includes(field));
  const frames = stack.replace(message, '').split('\n').slice(1);
  return {
    type: name,
    ...Object.fromEntries(fields),
    message: 'code' in error ? undefined : hidePrivate(message),
    at: frames.filter(line => line.startsWith('    at ')),
    cause: cause === undefined || depth > 3 ? undefined : describeError(cause, depth + 1),
  };
}

const ignore = (): void => {};

/** Lines that a full disk refuses are dropped. With pino's own stream they would end the process. */
function standardOutput(): DestinationStream {
  return process.stdout.off('error', ignore).on('error', ignore);
}

export function createLog(level: Level | 'silent', destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { err: error => describeError(error) },
      redact: ['token', 'pushToken', 'code', 'email', 'phone', 'to', 'lat', 'lng', 'address'],
    },
    destination ?? standardOutput(),
  );
}
