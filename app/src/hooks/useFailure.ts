import { useEffect } from 'react';

/** A command's failure, until the server shows it done: one without an answer may have landed. */
export function useFailure(
  { error, reset }: { error: Error | null; reset(): void },
  isDone: boolean,
): Error | null {
  useEffect(() => {
    if (error && isDone) reset();
  }, [error, isDone, reset]);
  return isDone ? null : error;
}
