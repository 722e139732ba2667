import { sql, type Kysely } from 'kysely';
import { key, orElse, partOf, required } from './columns.js';

interface JobTable {
  jobs: {
    id: string;
    kind: string;
    lane: string;
    scope: string | null;
    payload: string;
    dueAt: number;
    tries: number;
  };
}

export async function up(database: Kysely<JobTable>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('lineRequests')
    .addColumn('id', 'text', key)
    .addColumn('workerId', 'text', partOf('workers'))
    .addColumn('phone', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('askedAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .execute();

  await schema
    .createTable('alertSteps')
    .addColumn('id', 'text', key)
    .addColumn('alertId', 'text', partOf('alerts'))
    .addColumn('number', 'integer', required)
    .addColumn('round', 'integer', required)
    .addColumn('role', 'text', required)
    .addColumn('recipientId', 'text', required)
    .addColumn('recipientName', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('topic', 'text', orElse('alarm'))
    .addColumn('status', 'text', required)
    .addColumn('note', 'text')
    .addColumn('at', 'bigint', required)
    .addColumn('startedAt', 'bigint')
    .addColumn('failures', 'integer', orElse(0))
    .addColumn('retryAt', 'bigint')
    .addUniqueConstraint('alertStepsInOrder', ['alertId', 'number'])
    .execute();

  await moveSteps(database);
  await moveBackupTextJobs(database);
  await retryFailedSteps(database);
  await schema.dropTable('escalationSteps').execute();
  await schema.dropTable('backupTexts').execute();
}

async function moveSteps(database: Kysely<JobTable>): Promise<void> {
  await sql`
    insert into "alertSteps" (id, "alertId", number, round, role, "recipientId", "recipientName",
      phone, kind, status, note, at, "startedAt")
    select id, "alertId", number, round, 'contact', "contactId", "contactName",
      "contactPhone", kind, status, note, at, "startedAt"
    from "escalationSteps"`.execute(database);
  await sql`
    insert into "alertSteps" (id, "alertId", number, round, role, "recipientId", "recipientName",
      kind, status, note, at)
    select t.id, t."alertId",
      (select coalesce(max(number), 0) from "escalationSteps" s where s."alertId" = t."alertId")
        + row_number() over (partition by t."alertId" order by t.at, t.id),
      0, 'member', t."userId", coalesce(nullif(u."displayName", ''), 'A family member'),
      'sms', t.status, t.note, t.at
    from "backupTexts" t join users u on u.id = t."userId"`.execute(database);
}

async function moveBackupTextJobs(database: Kysely<JobTable>): Promise<void> {
  const { rows } = await sql<{ id: string; payload: string; stepId: string; userId: string }>`
    select j.id, j.payload, t.id as "stepId", t."userId"
    from "backupTexts" t join jobs j on j.scope = t.id || '/text'`.execute(database);
  for (const { id, payload, stepId, userId } of rows) {
    const { watchId, alertId } = JSON.parse(payload) as { watchId: string; alertId: string };
    await database
      .updateTable('jobs')
      .set({
        kind: 'send-text',
        scope: `${alertId}/member/${userId}`,
        payload: JSON.stringify({ watchId, alertId, stepId }),
      })
      .where('id', '=', id)
      .execute();
    await sql`update "alertSteps" set "retryAt" = at where id = ${stepId} and status = 'failed'`.execute(
      database,
    );
  }
  await database.deleteFrom('jobs').where('kind', '=', 'send-backup-text').execute();
}

/** A contact's failed text or call was waiting for the next reminder. Now it has a job of its own. */
async function retryFailedSteps(database: Kysely<JobTable>): Promise<void> {
  type Failed = { stepId: string; kind: string; alertId: string; watchId: string; at: number };
  const { rows } = await sql<Failed>`
    select s.id as "stepId", s.kind, s."alertId", a."watchId", s.at
    from alerts a join "escalationSteps" s on s."alertId" = a.id and s.round = a.round
    where a.state = 'escalating' and s.note in ('channel_error', 'cut_short')
      and not exists (
        select 1 from "escalationSteps" other
        where other."alertId" = s."alertId" and other.round = s.round and other.kind = s.kind
          and (other.status = 'answered'
            or (other."contactId" = s."contactId" and other.number > s.number)))`.execute(database);
  for (const { stepId, kind, alertId, watchId, at } of rows) {
    await sql`update "alertSteps" set "retryAt" = at where id = ${stepId}`.execute(database);
    const ref = { watchId, alertId };
    const job =
      kind === 'call'
        ? { id: `call-next-contact:${alertId}`, kind: 'call-next-contact', lane: 'voice', of: ref }
        : { id: `send-text:${stepId}`, kind: 'send-text', lane: 'sms', of: { ...ref, stepId } };
    const { of, ...columns } = job;
    const payload = JSON.stringify(of);
    await database
      .deleteFrom('jobs')
      .where('kind', '=', 'send-text')
      .where('payload', '=', payload)
      .execute();
    await database
      .insertInto('jobs')
      .values({ ...columns, payload, scope: `${alertId}/response`, dueAt: at, tries: 0 })
      .onConflict(conflict => conflict.column('id').doNothing())
      .execute();
  }
}
