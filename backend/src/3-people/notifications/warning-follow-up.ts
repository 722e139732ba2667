import { MINUTE } from '@family-sos/contract';
import { FOLLOW_UP_WARNING } from '../../1-base/catalogue/job-kinds.js';
import type { PushedWarning, WarningKind } from '../../1-base/catalogue/payloads.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { planJob, type Planned } from '../../1-base/jobs/jobs.service.js';

const CONFIRM_WITHIN_MS = 5 * MINUTE;

export function followUpOf(
  kind: WarningKind,
  { id, watchId, createdAt }: Pick<Row<'pushes'>, 'id' | 'watchId' | 'createdAt'>,
  audience: PushedWarning['audience'],
): Planned {
  const warning = { watchId, kind, pushId: id, pushedAt: createdAt, audience };
  return planJob(FOLLOW_UP_WARNING, warning, { dueAt: createdAt + CONFIRM_WITHIN_MS });
}
