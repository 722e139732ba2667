import {
  CALL_THEM_YOURSELF,
  capitalised,
  describeSpan,
  MINUTE,
  NO_RESPONSE,
  SECOND,
  type EmergencyContact,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import {
  CALL_NEXT,
  CONTACT_ADDED,
  ESCALATE,
  ESCALATE_AGAIN,
  REMIND_FAMILY,
} from '../../1-base/catalogue/job-kinds.js';
import type { AlertRef } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { listContacts } from '../../4-features/contacts/contacts.service.js';
import { AlertPushes } from '../alerts/alert-pushes.service.js';
import { findUnresolved, readAlert, updateAlert, type AlertRow } from '../alerts/alert-rows.js';
import { EscalationPort, type EscalationHandler } from '../alerts/escalation-port.service.js';
import { forgetOldReminders } from '../alerts/old-reminders.js';
import { addLine } from '../alerts/timeline.js';
import { newsForContacts } from './contact-news.js';
import { outcomeOfRound } from './contacts-outcome.js';
import { startChain, REMINDER_MS } from './escalation-jobs.js';
import { FamilyWaking } from './family-waking.service.js';
import { reportSteps } from './step-report.js';
import { StepTracker } from './step-tracker.service.js';
import { closeSteps, isWaiting, listSteps, planFor, stepsOfRound, type StepRow } from './steps.js';

/** Calls wait this long for the texts to be handed over, so that the location is there first. */
const TEXTS_HEAD_START_MS = 5 * SECOND;
const REST_BETWEEN_ROUNDS_MS = 5 * MINUTE;

/** Decides when the contacts are texted and called, and the family reminded, and when that ends. */
@Injectable()
export class Escalation implements EscalationHandler {
  readonly report = reportSteps;

  constructor(
    private readonly jobs: Jobs,
    private readonly pushes: AlertPushes,
    private readonly tracker: StepTracker,
    private readonly waking: FamilyWaking,
    port: EscalationPort,
    watches: WatchRecords,
  ) {
    port.connect(this);
    watches.onDue(ESCALATE, (tx, watch, ref) =>
      this.beginRound(tx, watch, ref, capitalised(NO_RESPONSE.open)),
    );
    watches.onDue(ESCALATE_AGAIN, (tx, watch, ref) =>
      this.beginRound(tx, watch, ref, `Another alarm, and ${NO_RESPONSE.open}`),
    );
    watches.onDue(REMIND_FAMILY, (tx, watch, ref) => this.remind(tx, watch, ref));
    watches.onDue(CONTACT_ADDED, (tx, watch, { contactId }) => this.admit(tx, watch, contactId));
  }

  async stateChanged(tx: Tx, alert: AlertRow): Promise<void> {
    const steps = await listSteps(tx.sql, alert.id);
    await this.tracker.stop(tx, steps);
    await this.tracker.start(tx, alert, newsForContacts(alert, steps));
  }

  async alarmJoined(tx: Tx, alert: AlertRow): Promise<void> {
    if (alert.state !== 'escalating' || alert.callsEndedAt === null) return;
    const restMs = alert.callsEndedAt + REST_BETWEEN_ROUNDS_MS - tx.now;
    await startChain(this.jobs, tx, ESCALATE_AGAIN, alert, restMs);
  }

  /** A text that waits for another try needs no successor: each try is worded afresh. */
  async testTurnedReal(tx: Tx, alert: AlertRow): Promise<void> {
    if (alert.state !== 'escalating') return;
    const plans = (await stepsOfRound(tx.sql, alert))
      .filter(({ kind, retryAt }) => kind === 'sms' && retryAt === null)
      .map(text => planFor(text, 'sms'));
    await this.tracker.start(tx, alert, plans);
  }

  async memberLeft(tx: Tx, alert: AlertRow, userId: string): Promise<void> {
    await this.tracker.stop(tx, await listSteps(tx.sql, alert.id, { recipientId: userId }));
  }

  private async beginRound(tx: Tx, watch: WatchRow, ref: AlertRef, text: string): Promise<void> {
    const alert = await readAlert(tx.sql, ref.alertId);
    await closeSteps(tx, (await stepsOfRound(tx.sql, alert)).filter(isWaiting));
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
    if (hasContacts) await this.reach(tx, alert, contacts, ['sms', 'call']);
    else await startChain(this.jobs, tx, REMIND_FAMILY, alert, REMINDER_MS);
  }

  /** A contact added during an escalation joins its end, and is called unless another has pressed 1. */
  private async admit(tx: Tx, watch: WatchRow, contactId: string): Promise<void> {
    const alert = await findUnresolved(tx, watch.id, 'emergency');
    if (alert?.state !== 'escalating') return;
    const contact = (await listContacts(tx.sql, watch.id)).find(({ id }) => id === contactId);
    const round = await stepsOfRound(tx.sql, alert);
    if (!contact || round.some(({ phone }) => phone === contact.phone)) return;
    const isAnswered = outcomeOfRound(round).state === 'answered';
    if (!isAnswered) await updateAlert(tx, alert, { callsEndedAt: null });
    await this.reach(tx, alert, [contact], isAnswered ? ['sms'] : ['sms', 'call']);
  }

  private async reach(
    tx: Tx,
    alert: AlertRow,
    contacts: EmergencyContact[],
    kinds: StepRow['kind'][],
  ): Promise<void> {
    const plans = kinds.flatMap(kind =>
      contacts.map(({ id, name, phone }) =>
        planFor({ role: 'contact', recipientId: id, recipientName: name, phone }, kind),
      ),
    );
    await this.tracker.start(tx, alert, plans);
    await startChain(this.jobs, tx, CALL_NEXT, alert, TEXTS_HEAD_START_MS);
  }

  private async remind(tx: Tx, watch: WatchRow, ref: AlertRef): Promise<void> {
    const alert = await readAlert(tx.sql, ref.alertId);
    const { state } = outcomeOfRound(await stepsOfRound(tx.sql, alert));
    const waited = `Nobody in the family has responded after ${describeSpan(tx.now - alert.startedAt)}.`;
    const body = state === 'unreachable' ? `${waited} ${CALL_THEM_YOURSELF}` : waited;
    await addLine(tx, alert.id, { kind: 'reminder', tone: 'waiting', text: 'Family reminded' });
    await this.pushes.send(tx, watch, alert, { subject: 'nudge', body });
    await forgetOldReminders(tx, alert);
    await this.waking.callAgain(tx, alert);
    await startChain(this.jobs, tx, REMIND_FAMILY, alert, REMINDER_MS);
  }
}
