import { createLog } from '@family-sos/backend';

/** A log that keeps its lines as they would be written. */
export function keptLog() {
  const lines = [];
  return { lines, log: createLog('debug', { write: line => lines.push(line) }) };
}
