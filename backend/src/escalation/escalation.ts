import { describeSpan, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import {
  ESCALATE,
  ESCALATE_AGAIN,
  refTo,
  untilResponse,
  type AlertRef,
} from '../alerts/alert-jobs.js';
import { AlertPushes } from '../alerts/alert-pushes.js';
import { dropWaitingCalls, readAlert, updateAlert, type AlertRow } from '../alerts/alert-rows.js';
import { addLine } from '../alerts/timeline.js';
import { listContacts } from '../contacts/contacts.js';
import type { Tx } from '../database/database.js';
import { Jobs } from '../jobs/jobs.js';
import { Watches, type WatchRow } from '../watches/watches.js';
import { CALL_NEXT, keepGoing, REMIND_FAMILY, REMINDER_MS, SEND_TEXT } from './escalation-jobs.js';
import { addSteps, stepsOfRound, worthRetrying, type StepPlan } from './steps.js';

/** Calls wait this long for the texts to be handed over, so that the location is there first. */
const TEXTS_HEAD_START_MS = 5 * SECOND;

/** Decides who is texted, called and reminded when nobody claims an emergency. */
@Injectable()
export class Escalation {
  constructor(
    private readonly jobs: Jobs,
    private readonly pushes: AlertPushes,
    watches: Watches,
  ) {
    watches.onDue(ESCALATE, (tx, watch, ref) =>
      this.beginRound(tx, watch, ref, 'Nobody has responded'),
    );
    watches.onDue(ESCALATE_AGAIN, (tx, watch, ref) =>
      this.beginRound(tx, watch, ref, 'Another alarm, and nobody has responded'),
    );
    watches.onDue(REMIND_FAMILY, (tx, watch, ref) => this.remind(tx, watch, ref));
  }

  private async beginRound(tx: Tx, watch: WatchRow, ref: AlertRef, text: string): Promise<void> {
    const alert = await readAlert(tx.sql, ref.alertId);
    const contacts = await listContacts(tx.sql, watch.id);
    const hasContacts = contacts.length > 0;
    await updateAlert(tx, alert, {
      state: 'escalating',
      escalatesAt: null,
      round: alert.round + 1,
      callsEndedAt: hasContacts ? null : tx.now,
    });
    const detail = hasContacts
      ? 'texting and calling the emergency contacts'
      : 'there are no emergency contacts to text or call';
    await addLine(tx, alert.id, { kind: 'escalation', tone: 'bad', text, detail });
    await this.pushes.send(tx, watch, alert, { subject: 'nudge', body: `${text}: ${detail}.` });
    await dropWaitingCalls(tx.sql, alert.id);
    if (!hasContacts) return keepGoing(this.jobs, tx, REMIND_FAMILY, alert, REMINDER_MS);
    const plans = (['sms', 'call'] as const).flatMap(kind =>
      contacts.map(({ id, name, phone }) => ({
        kind,
        contactId: id,
        contactName: name,
        contactPhone: phone,
      })),
    );
    return this.take(tx, alert, plans);
  }

  private async remind(tx: Tx, watch: WatchRow, ref: AlertRef): Promise<void> {
    const alert = await readAlert(tx.sql, ref.alertId);
    const body = `Nobody in the family has responded after ${describeSpan(tx.now - alert.startedAt)}.`;
    await addLine(tx, alert.id, { kind: 'reminder', tone: 'waiting', text: 'Family reminded' });
    await this.pushes.send(tx, watch, alert, { subject: 'nudge', body });
    await keepGoing(this.jobs, tx, REMIND_FAMILY, alert, REMINDER_MS);
    // A round that is running or about to begin reaches everyone anyway.
    if (alert.callsEndedAt === null || (await this.jobs.has(tx, ESCALATE_AGAIN, alert.id))) return;
    await this.take(tx, alert, worthRetrying(await stepsOfRound(tx.sql, alert)));
  }

  private async take(tx: Tx, alert: AlertRow, plans: StepPlan[]): Promise<void> {
    const steps = await addSteps(tx, alert, plans);
    const texts = steps.filter(step => step.kind === 'sms');
    const payloads = texts.map(step => ({ ...refTo(alert), stepId: step.id }));
    await this.jobs.scheduleEach(tx, SEND_TEXT, payloads, { scope: untilResponse(alert.id) });
    if (steps.length > texts.length) {
      await keepGoing(this.jobs, tx, CALL_NEXT, alert, texts.length > 0 ? TEXTS_HEAD_START_MS : 0);
    }
  }
}
