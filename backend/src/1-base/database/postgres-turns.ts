import { SECOND } from '@family-sos/contract';
import { Semaphore, withTimeout } from 'async-mutex';
import type pg from 'pg';
import { ALONE, type Sql, type Transactor, type Work } from './engine.js';
import { AlarmGroups } from './postgres-groups.js';

export const CONNECTIONS = 20;
export const WAIT_LIMIT_MS = 5 * SECOND;

/** The other two are for statements outside a transaction, of which a claim makes several. */
const TRANSACTIONS_AT_ONCE = CONNECTIONS - 2;
/** Routine work that is stuck leaves five turns to alarms. */
const ROUTINE_IN_LINE = TRANSACTIONS_AT_ONCE - 5;
/** When both are waiting, alarms get eight turns in nine. */
const ALARMS_IN_LINE = 8 * ROUTINE_IN_LINE;

/**
 * The pool serves in order of arrival and gives up on a long wait. So transactions take turns in a
 * short line before it, and a backlog of one kind waits outside that line, where the other can pass.
 */
export function takingTurns(database: Sql, pool: pg.Pool): Transactor {
  const line = withTimeout(new Semaphore(TRANSACTIONS_AT_ONCE), WAIT_LIMIT_MS);
  const places = {
    alarm: new Semaphore(ALARMS_IN_LINE),
    routine: withTimeout(new Semaphore(ROUTINE_IN_LINE), WAIT_LIMIT_MS),
  };
  const inTurn = <Result>(kind: keyof typeof places, transact: () => Promise<Result>) =>
    places[kind].runExclusive(() => line.runExclusive(transact));
  const alone = <Result>(kind: keyof typeof places, work: Work<Result>) =>
    inTurn(kind, () => database.transaction().execute(sql => work(sql, ALONE)));
  const alarms = new AlarmGroups(
    pool,
    work => alone('alarm', work),
    transact => inTurn('alarm', transact),
  );
  return {
    run: (work, urgency) =>
      urgency === 'routine' ? alone('routine', work) : alarms.run(urgency.alarmOf, work),
  };
}
