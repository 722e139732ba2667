import { findUnresolved } from '../alerts/alert-rows.js';
import type { Tx } from '../database/database.js';
import { Refusal } from '../http/refusal.js';

/** "This is only a test" must never arrive among the messages about a real emergency. */
export async function requireNoEmergency(tx: Tx, watchId: string): Promise<void> {
  if (await findUnresolved(tx, watchId, 'emergency')) {
    throw new Refusal('emergency_unresolved', 'There is a real emergency. Resolve it, then test.');
  }
}
