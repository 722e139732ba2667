import { HOUR } from '@family-sos/contract';
import type { Scan } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { BEST_CELL_ACCURACY_M, type Place } from '../../2-links/channels/look-ups.js';
import type { SourcedPlace } from './position-rows.js';
import { cellKeys } from './router-evidence.js';

const ANSWER_LASTS_MS = HOUR;
/** Enough for a watch that lies still and switches between a few masts. */
const ANSWERS_COMPARED = 8;

/** What was heard, and where the location server put it. */
interface Answer {
  scan: Scan;
  place: SourcedPlace | null;
}

export interface ScanAt {
  watchId: string;
  recordedAt: number;
  scan: Scan;
}

/** The server does not say what it went by, but the circle's size does. */
export function answerOf(scan: Scan, place: Place | null): Answer {
  const source = place && place.accuracyM < BEST_CELL_ACCURACY_M ? 'wifi' : 'cell';
  return { scan, place: place && { ...place, source } };
}

/** Weak routers come and go, so most of them being the same is enough. */
function holdsFor({ scan: then, place }: Answer, now: Scan): boolean {
  const shared = now.accessPoints.filter(({ mac }) =>
    then.accessPoints.some(router => router.mac === mac),
  );
  const most = Math.max(then.accessPoints.length, now.accessPoints.length);
  if (most >= 2 && 2 * shared.length <= most) return false;
  return place?.source === 'wifi' || cellKeys(then.cells)[0] === cellKeys(now.cells)[0];
}

/** A recent answer to much the same question, so that a watch that stays put is asked about once. */
export async function earlierAnswer(
  sql: Sql,
  { watchId, recordedAt, scan }: ScanAt,
): Promise<Answer | undefined> {
  const rows = await sql
    .selectFrom('locatorAnswers')
    .select('answer')
    .where('watchId', '=', watchId)
    .where('recordedAt', '>', recordedAt - ANSWER_LASTS_MS)
    .where('recordedAt', '<', recordedAt + ANSWER_LASTS_MS)
    .orderBy('recordedAt', 'desc')
    .limit(ANSWERS_COMPARED)
    .execute();
  return rows.map(row => JSON.parse(row.answer) as Answer).find(answer => holdsFor(answer, scan));
}

export async function keepAnswer(
  tx: Tx,
  { watchId, recordedAt }: ScanAt,
  answer: Answer,
): Promise<void> {
  await tx.sql
    .insertInto('locatorAnswers')
    .values({ watchId, recordedAt, answer: JSON.stringify(answer) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
