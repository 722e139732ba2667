import { CHANNEL_KINDS, type ChannelKind } from '@family-sos/contract';
import { CHANNEL_CHANGED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import type { Row } from '../../1-base/database/tables/index.js';

export type ChannelStateRow = Row<'channelStates'>;

/** What a probe or a real attempt showed. */
export type Finding = Pick<ChannelStateRow, 'state' | 'foundBy' | 'reason'>;

/** As the servers last found them. A channel that none has looked at yet is left out. */
export async function readChannelStates(sql: Sql): Promise<ChannelStateRow[]> {
  const rows = await sql.selectFrom('channelStates').selectAll().execute();
  return CHANNEL_KINDS.flatMap(kind => rows.filter(({ channel }) => channel === kind));
}

export async function failingChannels(sql: Sql): Promise<ChannelKind[]> {
  const rows = await readChannelStates(sql);
  return rows.filter(({ state }) => state === 'failing').map(({ channel }) => channel);
}

/**
 * A trunk that is out of credit still answers a probe. So a failure that only real attempts showed
 * is ended only by a real success.
 */
export function isNews(stored: ChannelStateRow | undefined, found: Finding): boolean {
  if (stored?.state !== 'failing') return stored?.state !== found.state;
  if (found.state === 'failing') return found.foundBy !== stored.foundBy;
  return found.state === 'off' || found.foundBy === 'attempts' || stored.foundBy === 'probe';
}

/** Resolves with whether the channel began or stopped failing. */
export async function storeFinding(tx: Tx, channel: ChannelKind, found: Finding): Promise<boolean> {
  // The write locks the row, so that of several processes only one sees the change.
  const stored = await tx.sql
    .insertInto('channelStates')
    .values({ channel, since: tx.now, state: 'off', foundBy: 'probe', reason: null })
    .onConflict(conflict => conflict.column('channel').doUpdateSet({ channel }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!isNews(stored, found)) return false;
  await tx.sql
    .updateTable('channelStates')
    .set({ ...found, since: found.state === stored.state ? stored.since : tx.now })
    .where('channel', '=', channel)
    .execute();
  const isFailing = found.state === 'failing';
  if (isFailing === (stored.state === 'failing')) return false;
  tx.signal(CHANNEL_CHANGED, { channel, isFailing });
  return true;
}
