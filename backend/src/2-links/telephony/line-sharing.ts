import type { Row } from '../../1-base/database/tables/index.js';

export type LineRequest = Row<'lineRequests'>;

/**
 * `first`: a member's first call about an emergency. `contact`: any call to an emergency contact.
 * `repeat`: a member's later calls. `routine`: a test or a code.
 */
export type CallPurpose = LineRequest['purpose'];

/** First calls and contacts share one queue, so that neither can starve the other. */
const RANKS: Record<CallPurpose, number> = { first: 0, contact: 0, repeat: 1, routine: 2 };

/** How many lines may be busy once a call of this purpose has begun. The rest are kept free. */
function ceilingFor(purpose: CallPurpose, lines: number): number {
  if (purpose === 'routine') return Math.ceil(lines / 4);
  return purpose === 'repeat' ? Math.ceil((lines * 3) / 4) : lines;
}

const isRoutine = (request: LineRequest): boolean => request.purpose === 'routine';

/** Decides which waiting calls begin, and which routine calls end to make way for an emergency. */
export function shareLines(
  requests: LineRequest[],
  lines: number,
): { begin: LineRequest[]; hangUp: LineRequest[] } {
  const inCall = new Map(
    requests.filter(({ state }) => state !== 'waiting').map(call => [call.phone, call]),
  );
  const waiting = requests
    .filter(({ state }) => state === 'waiting')
    .sort((a, b) => RANKS[a.purpose] - RANKS[b.purpose] || a.askedAt - b.askedAt);
  const routineCalls = [...inCall.values()].filter(isRoutine);
  const begin: LineRequest[] = [];
  const inTheWay = new Set<LineRequest>();
  let linesWanted = 0;

  for (const request of waiting) {
    const sameNumber = inCall.get(request.phone);
    if (sameNumber) {
      if (isRoutine(sameNumber) && !isRoutine(request)) inTheWay.add(sameNumber);
    } else if (inCall.size < ceilingFor(request.purpose, lines)) {
      inCall.set(request.phone, request);
      begin.push(request);
    } else if (!isRoutine(request)) {
      linesWanted++;
    }
  }

  const endingFirst = routineCalls.sort(
    (a, b) => Number(b.state === 'ending') - Number(a.state === 'ending'),
  );
  for (const call of endingFirst.slice(0, linesWanted)) inTheWay.add(call);
  return { begin, hangUp: [...inTheWay].filter(({ state }) => state !== 'ending') };
}
