import type { Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { findUnresolved } from '../alerts/alert-rows.js';

/** "This is only a test" must never arrive among the messages about a real emergency. */
export async function anyHasEmergency(tx: Tx, watchIds: string[]): Promise<boolean> {
  for (const watchId of watchIds) if (await findUnresolved(tx, watchId, 'emergency')) return true;
  return false;
}

export async function requireNoEmergency(tx: Tx, watchIds: string[]): Promise<void> {
  if (await anyHasEmergency(tx, watchIds)) {
    throw new Refusal('emergency_unresolved', 'There is a real emergency. Resolve it, then test.');
  }
}
