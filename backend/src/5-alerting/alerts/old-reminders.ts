import type { Tx } from '../../1-base/database/database.js';
import { deletePushes } from '../../3-people/notifications/push-rows.js';
import type { AlertRow } from './alert-rows.js';

/** The last hour's. */
const REMINDERS_KEPT = 12;

/** Reminders never end while an alert is unclaimed, so only the newest keep their lines and pushes. */
export async function forgetOldReminders(tx: Tx, alert: AlertRow): Promise<void> {
  const newest = tx.sql
    .selectFrom('timelineLines')
    .select('number')
    .where('alertId', '=', alert.id)
    .where('kind', '=', 'reminder')
    .orderBy('number', 'desc')
    .limit(REMINDERS_KEPT);
  const forgotten = await tx.sql
    .deleteFrom('timelineLines')
    .where('alertId', '=', alert.id)
    .where('kind', '=', 'reminder')
    .where('number', 'not in', newest)
    .returning('at')
    .execute();
  const reminders = { watchId: alert.watchId, alertId: alert.id, subject: 'nudge' };
  for (const { at } of forgotten) await deletePushes(tx, { ...reminders, createdAt: at });
}
