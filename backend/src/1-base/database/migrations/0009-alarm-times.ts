import { sql, type Kysely } from 'kysely';
import { key, required } from './columns.js';

const HEADLINE_ENDS = { sos: '% pressed SOS', fall: '% may have fallen' };

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [type, headlineEnd] of Object.entries(HEADLINE_ENDS)) {
    const [raisedAt, heardAt] = [`${type}RaisedAt`, `${type}HeardAt`];
    await db.schema.alterTable('alerts').addColumn(raisedAt, 'bigint').execute();
    await db.schema.alterTable('alerts').addColumn(heardAt, 'bigint').execute();
    // Until now, only the timeline recorded the kind and time of each alarm.
    await sql`
      update alerts set ${sql.id(heardAt)} = (
        select max(line.at) from "timelineLines" line
        where line."alertId" = alerts.id and line.kind = 'alarm' and line.text like ${headlineEnd}
      ) where type in ('sos', 'fall')`.execute(db);
    await sql`
      update alerts set ${sql.id(raisedAt)} =
        case when ${sql.id(heardAt)} = "startedAt" then "raisedAt" else ${sql.id(heardAt)} end
      where ${sql.id(heardAt)} is not null`.execute(db);
  }

  await db.schema.alterTable('pushes').addColumn('socketSentAt', 'bigint').execute();
  await db.schema.alterTable('pushes').addColumn('relayQueuedAt', 'bigint').execute();
  // Whether anything carried the earlier pushes is not known, so they stay "sent, not confirmed".
  await sql`update pushes set "relayQueuedAt" = "createdAt"`.execute(db);

  await db.schema
    .createTable('downtimes')
    .addColumn('id', 'text', key)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .execute();
}
