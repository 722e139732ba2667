import { MINUTE, type Role } from '@family-sos/contract';
import type { Row } from '../../1-base/database/tables/index.js';
import type { WarningKind } from '../../1-base/database/tables/people.js';
import type { JobKind } from '../../1-base/jobs/job-kind.js';
import type { Planned } from '../../1-base/jobs/jobs.service.js';

/** A push that said that the wearer is unprotected, and who it was meant for. */
export interface PushedWarning {
  watchId: string;
  kind: WarningKind;
  pushId: string;
  pushedAt: number;
  audience: { role?: Role; only?: string; except?: string };
}

const CONFIRM_WITHIN_MS = 5 * MINUTE;

/** Scheduled with each such push, and handled in `warnings`. */
export const FOLLOW_UP_WARNING: JobKind<PushedWarning> = {
  name: 'follow-up-warning',
  lane: 'routine',
};

export function followUpOf(
  kind: WarningKind,
  { id, watchId, createdAt }: Pick<Row<'pushes'>, 'id' | 'watchId' | 'createdAt'>,
  audience: PushedWarning['audience'],
): Planned<PushedWarning> {
  return {
    kind: FOLLOW_UP_WARNING,
    payload: { watchId, kind, pushId: id, pushedAt: createdAt, audience },
    dueAt: createdAt + CONFIRM_WITHIN_MS,
  };
}
