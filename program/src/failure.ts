/** The command line or the settings are wrong, so trying again as it is cannot help. */
export class UsageError extends Error {}

export const EXIT = { failed: 1, usage: 2 };

export function codeOf(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** What went wrong, for the person at the terminal. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (codeOf(error) === 'EADDRINUSE' && 'port' in error) {
    return `Port ${String(error.port)} is in use. Choose other ports with PORT and WATCH_PORT.`;
  }
  // A host with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return error.errors.map(explain).join('; ');
  return error.message;
}

/** For work that connects only to the database, whose driver does not say what it was calling. */
export function blameDatabase(error: unknown): never {
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const isConnecting = first instanceof Error && 'syscall' in first && first.syscall === 'connect';
  if (!isConnecting) throw error;
  throw new Error(`The database in DATABASE_URL cannot be reached: ${explain(error)}`, {
    cause: error,
  });
}
