import { HOUR } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CALL_MEMBER } from '../../1-base/catalogue/job-kinds.js';
import type { StepRef } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { failed } from '../../2-links/telephony/outcome.js';
import { numberToCall } from '../../3-people/notifications/reach.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { AlertActions } from '../alerts/alert-actions.service.js';
import { readAlert, type AlertRow } from '../alerts/alert-rows.js';
import { readMember } from './members.js';
import { replyToMember } from './speeches.js';
import { StepCaller } from './step-caller.service.js';
import { StepTracker } from './step-tracker.service.js';
import { closeSteps, isRinging, isWaiting, listSteps, planFor, type StepRow } from './steps.js';

/** Members are called for an hour after the latest alarm. The pushes go on after that. */
export const isTimeToCall = (alert: AlertRow, now: number): boolean =>
  now - alert.lastAlarmAt <= HOUR;

type CallJob = RunningJob<StepRef>;

/** Places each member's call, in which the key 1 claims the alert. */
@Injectable()
export class MemberCalls {
  constructor(
    private readonly watches: WatchRecords,
    private readonly alertActions: AlertActions,
    private readonly tracker: StepTracker,
    private readonly caller: StepCaller,
    private readonly channels: Channels,
    runner: JobRunner,
  ) {
    runner.handle(CALL_MEMBER, job => this.call(job));
  }

  private async call(job: CallJob): Promise<void> {
    const { watchId } = job.payload;
    const planned = await this.watches.changeAsServer(watchId, (tx, watch) =>
      this.plan(tx, watch, job),
    );
    if (!planned) return;
    const { step, to, isFirst } = planned;
    await this.caller.call(job, step, {
      to,
      purpose: isFirst ? 'first' : 'repeat',
      isStillTheirs: async tx => (await this.numberOf(tx, watchId, step)) === to,
      onAnswer: (tx, watch, alert) => this.claim(tx, watch, alert, step),
      reply: replyToMember,
      isStillWanted: async (tx, alert) =>
        // An alert that is handed back is open again, however old its alarm.
        (alert.state === 'open' || isTimeToCall(alert, tx.now)) &&
        !(await this.callsTo(tx, step)).some(isWaiting),
    });
  }

  private async plan(tx: Tx, watch: WatchRow, job: CallJob) {
    const { alertId, stepId } = job.payload;
    const [step] = await listSteps(tx.sql, alertId, { id: stepId });
    if (!step || !(await job.isHeld(tx))) return undefined;
    const calls = await this.callsTo(tx, step);
    if (isRinging(step)) {
      // It belonged to a process that died.
      await job.finish(tx);
      const alert = await readAlert(tx.sql, alertId);
      const stillWanted = !calls.some(isWaiting);
      await this.tracker.record(tx, watch, alert, step, failed('cut_short'), { stillWanted });
      return undefined;
    }
    const to = await this.numberOf(tx, watch.id, step);
    if (!to) return void (await closeSteps(tx, [step]));
    // A call that an earlier claim hung up does not count.
    const hasRung = calls.some(
      call => isRinging(call) || (call.status === 'no_answer' && call.note === null),
    );
    return { step, to, isFirst: !hasRung };
  }

  private async numberOf({ sql }: Tx, watchId: string, step: StepRow): Promise<string | null> {
    const member = await readMember(sql, watchId, step.recipientId);
    return member ? numberToCall(this.channels, member) : null;
  }

  private callsTo({ sql }: Tx, { alertId, recipientId }: StepRow): Promise<StepRow[]> {
    return listSteps(sql, alertId, { recipientId, kind: 'call' });
  }

  private async claim(tx: Tx, watch: WatchRow, alert: AlertRow, step: StepRow): Promise<void> {
    if (!(await readMember(tx.sql, watch.id, step.recipientId))) return;
    await this.alertActions.claimLocked(tx, watch, alert, { userId: step.recipientId });
    if (alert.state === 'claimed' && alert.claimedBy === step.recipientId) {
      await this.tracker.start(tx, alert, [planFor(step, 'sms', 'position')]);
    }
  }
}
