// This file is only compiled: each mistake below must fail the type check.
import { ESCALATE } from '../../src/1-base/catalogue/job-kinds.js';
import { SESSION_REPLACED } from '../../src/1-base/catalogue/topics.js';
import type { Tx } from '../../src/1-base/database/database.js';
import { planJob, type Jobs } from '../../src/1-base/jobs/jobs.service.js';

export async function mistakes(jobs: Jobs, tx: Tx): Promise<void> {
  const watchOnly = { watchId: 'a' };
  await jobs.schedule(tx, ESCALATE, { ...watchOnly, alertId: 'b' });
  // @ts-expect-error: the kind is not in the catalogue.
  await jobs.schedule(tx, { name: 'new', lane: 'routine', options: {}, payload: null }, null);
  // @ts-expect-error: the payload has no alertId.
  await jobs.schedule(tx, ESCALATE, watchOnly);
  // @ts-expect-error: the same, for a job that is stored with others.
  planJob(ESCALATE, watchOnly);

  // @ts-expect-error: the topic is not in the catalogue.
  tx.signal({ name: 'new', listeners: [], payload: null }, null);
  // @ts-expect-error: the payload has no sessionId.
  tx.signal(SESSION_REPLACED, { imei: 'a' });
}
