import { Operator } from '@family-sos/backend/operator';
import { blameDatabase } from '../failure.js';
import { DATABASE } from '../settings/catalogue.js';
import type { Settings } from '../settings/settings.js';

/** Opens the server's database for the length of `work`. */
export function operate(
  settings: Settings,
  work: (operator: Operator) => Promise<void>,
): Promise<void> {
  return Operator.withDatabase(settings.require(DATABASE).DATABASE_URL, work).catch(blameDatabase);
}
