import {
  FALL_OUTCOME_WORDS,
  isEmergency,
  MINUTE,
  type ResolveRequest,
  type Role,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { REMIND_CLAIMER } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { whatHappened } from './alarm-words.js';
import { refTo, untilResponse } from './alert-jobs.js';
import { AlertLog } from './alert-log.service.js';
import { AlertPushes } from './alert-pushes.service.js';
import { readAlert, updateAlert, type AlertRow } from './alert-rows.js';
import { AlertStates } from './alert-states.service.js';
import { EscalationPort } from './escalation-port.service.js';
import { refuseFalseTest } from './fall-outcomes.service.js';
import { addLine } from './timeline.js';

const CLAIM_REMINDER_MS = 15 * MINUTE;

/** A key pressed in a call has no session. */
type Actor = Pick<Caller, 'userId' | 'sessionId'>;

export const mayResolve = (alert: AlertRow, userId: string, role: Role): boolean =>
  alert.state !== 'resolved' && (role === 'owner' || alert.claimedBy === userId);

/** What members do about an alert. The watch's lock makes each of these atomic. */
@Injectable()
export class AlertActions {
  constructor(
    private readonly watches: WatchRecords,
    private readonly jobs: Jobs,
    private readonly states: AlertStates,
    private readonly pushes: AlertPushes,
    private readonly log: AlertLog,
    private readonly escalation: EscalationPort,
  ) {
    watches.onDue(REMIND_CLAIMER, async (tx, watch, { alertId, claimerId, isFirst }) => {
      const alert = await readAlert(tx.sql, alertId);
      const name = await nameOf(tx.sql, claimerId);
      await pushes.send(tx, watch, alert, {
        subject: 'news',
        body: `${name} is on it, and it is not resolved yet.`,
        only: isFirst ? undefined : claimerId,
      });
      await this.remindLater(tx, alert, claimerId, false);
    });
  }

  claim(caller: Caller, alertId: string): Promise<void> {
    return this.watches.changeAsMember(caller, async (tx, watch) =>
      this.claimLocked(tx, watch, await readAlert(tx.sql, alertId), caller),
    );
  }

  /** For a member, with the watch locked. The first claim wins, and a later one changes nothing. */
  async claimLocked(tx: Tx, watch: WatchRow, alert: AlertRow, member: Actor): Promise<void> {
    if (alert.state === 'claimed' || alert.state === 'resolved') return;
    const { userId } = member;
    await this.states.claim(tx, alert, userId);
    const text = `${await nameOf(tx.sql, userId)} is on it`;
    await addLine(tx, alert.id, { kind: 'claim', tone: 'good', text });
    this.log.record(tx, alert, 'An alert was claimed', { userId });
    await this.pushes.updateWaitingAlarms(tx, watch, alert);
    await this.tellOthers(tx, watch, alert, member, text);
    if (isEmergency(alert.type)) await this.remindLater(tx, alert, userId, true);
  }

  release(caller: Caller, alertId: string): Promise<void> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      const alert = await readAlert(tx.sql, alertId);
      if (alert.state !== 'claimed') return;
      if (alert.claimedBy !== caller.userId) {
        throw new Refusal('not_allowed', 'Only the person who is on it can hand it back.');
      }
      const text = `${await nameOf(tx.sql, caller.userId)} handed it back`;
      await this.reopen(tx, watch, alert, text);
    });
  }

  resolve(caller: Caller, alertId: string, request: ResolveRequest): Promise<void> {
    const { userId } = caller;
    return this.watches.changeAsMember(caller, async (tx, watch, role) => {
      const alert = await readAlert(tx.sql, alertId);
      if (alert.state === 'resolved') return;
      if (!mayResolve(alert, userId, role)) {
        throw new Refusal(
          'not_allowed',
          'Only the person who is on it, or an owner, can resolve it.',
        );
      }
      if (request.lastAlarmAt && Date.parse(request.lastAlarmAt) < alert.lastAlarmAt) {
        throw new Refusal('newer_alarm', 'The watch has raised another alarm. Check again first.');
      }
      refuseFalseTest(alert, request.fallOutcome);
      const fallOutcome = alert.fallHeardAt === null ? undefined : request.fallOutcome;
      if (fallOutcome) await updateAlert(tx, alert, { fallOutcome });
      await this.states.resolve(tx, alert, userId);
      const text = `Resolved by ${await nameOf(tx.sql, userId)}`;
      const detail = fallOutcome && FALL_OUTCOME_WORDS[fallOutcome];
      await addLine(tx, alertId, { kind: 'resolve', tone: 'good', text, detail: detail ?? null });
      this.log.record(tx, alert, 'An alert was resolved', { userId });
      await this.tellOthers(tx, watch, alert, caller, text);
    });
  }

  /** For someone who is out of the family: their claims open again, and their calls stop. */
  async dropMember(tx: Tx, watch: WatchRow, userId: string, reason: string): Promise<void> {
    const unresolved = await tx.sql
      .selectFrom('alerts')
      .selectAll()
      .where('watchId', '=', watch.id)
      .where('slot', 'is not', null)
      .execute();
    for (const alert of unresolved) {
      await this.escalation.handler.memberLeft(tx, alert, userId);
      if (alert.claimedBy === userId) await this.reopen(tx, watch, alert, reason);
    }
  }

  /** Opens a claimed alert again and pushes everyone. `reason` names who let go of it, and how. */
  private async reopen(tx: Tx, watch: WatchRow, alert: AlertRow, reason: string): Promise<void> {
    this.log.record(tx, alert, 'An alert was handed back', { userId: alert.claimedBy });
    await this.states.reopen(tx, alert);
    await this.pushes.updateWaitingAlarms(tx, watch, alert);
    await addLine(tx, alert.id, { kind: 'claim', tone: 'bad', text: reason, detail: 'open again' });
    const body = `${reason}. Somebody needs to respond.`;
    await this.pushes.send(tx, watch, alert, { subject: 'nudge', body });
  }

  private tellOthers(
    tx: Tx,
    watch: WatchRow,
    alert: AlertRow,
    { sessionId }: Actor,
    title: string,
  ): Promise<void> {
    const body = whatHappened(watch, alert, tx.now);
    const news = { subject: 'news', title, body, exceptSession: sessionId } as const;
    return this.pushes.send(tx, watch, alert, news);
  }

  private remindLater(tx: Tx, alert: AlertRow, claimerId: string, isFirst: boolean): Promise<void> {
    const timing = { dueAt: tx.now + CLAIM_REMINDER_MS, scope: untilResponse(alert.id) };
    return this.jobs.schedule(tx, REMIND_CLAIMER, { ...refTo(alert), claimerId, isFirst }, timing);
  }
}
