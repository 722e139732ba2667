import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CHECK_RECEIPTS, WAKE_EVERYONE } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { whoConfirmed } from '../../3-people/notifications/push-rows.js';
import { numberToCall } from '../../3-people/notifications/reach.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { untilResponse } from '../alerts/alert-jobs.js';
import { readAlert, type AlertRow } from '../alerts/alert-rows.js';
import { isTimeToCall } from './member-calls.service.js';
import { asRecipient, readMembers, type MemberRow } from './members.js';
import { StepTracker } from './step-tracker.service.js';
import { isWaiting, listSteps, planFor, type StepPlan, type StepRow } from './steps.js';

/** The first round is 3 s after the alarm, so this one is at 45 s. */
const SECOND_ROUND_AFTER_MS = 42 * SECOND;

/** Decides when each member of the family is texted, called and emailed. */
@Injectable()
export class FamilyWaking {
  constructor(
    private readonly tracker: StepTracker,
    private readonly channels: Channels,
    jobs: Jobs,
    watches: WatchRecords,
  ) {
    watches.onDue(CHECK_RECEIPTS, async (tx, _, check) => {
      const alert = await readAlert(tx.sql, check.alertId);
      await this.wake(tx, alert, check.since, await whoConfirmed(tx, alert, check.since));
      const timing = { dueAt: tx.now + SECOND_ROUND_AFTER_MS, scope: untilResponse(alert.id) };
      await jobs.schedule(tx, WAKE_EVERYONE, check, { ...timing, key: alert.id });
    });
    // A receipt proves a running app, and not a waking person.
    watches.onDue(WAKE_EVERYONE, async (tx, _, { alertId, since }) =>
      this.wake(tx, await readAlert(tx.sql, alertId), since),
    );
  }

  /** For each reminder. Only a member who has joined since the alarm also gets the text. */
  async callAgain(tx: Tx, alert: AlertRow): Promise<void> {
    if (isTimeToCall(alert, tx.now)) await this.wake(tx, alert, alert.startedAt);
  }

  private async wake(
    tx: Tx,
    alert: AlertRow,
    since: number,
    except = new Set<string>(),
  ): Promise<void> {
    const members = (await readMembers(tx.sql, alert.watchId)).filter(({ id }) => !except.has(id));
    if (members.length === 0) return;
    const steps = await listSteps(tx.sql, alert.id, { role: 'member', topic: 'alarm' });
    const plans = members.flatMap(member =>
      this.plansFor(
        member,
        steps.filter(({ recipientId, at }) => recipientId === member.id && at >= since),
      ),
    );
    await this.tracker.start(tx, alert, plans);
  }

  private plansFor(member: MemberRow, earlier: StepRow[]): StepPlan[] {
    const [text, email] = ['sms', 'email'].map(kind => earlier.find(step => step.kind === kind));
    const kinds: StepRow['kind'][] = [];
    if (!text && member.phone) kinds.push('sms');
    // A text that is still queued at the gateway has not gone out either.
    else if (!email && (!text || text.note === 'queued')) kinds.push('email');
    const hasCallComing = earlier.some(step => step.kind === 'call' && isWaiting(step));
    if (numberToCall(this.channels, member) && !hasCallComing) kinds.push('call');
    return kinds.map(kind => planFor(asRecipient(member), kind));
  }
}
