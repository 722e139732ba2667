import { capitalised, describeFallTester, isEmergency } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { KeptPushes } from '../../3-people/notifications/kept-pushes.service.js';
import { Notifier, type Audience } from '../../3-people/notifications/notifier.service.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { headlineOf, whenRaised } from './alarm-words.js';
import { alarmsOf, type AlertRow } from './alert-rows.js';

/**
 * `alarm`: the watch raised it. `nudge`: somebody still needs to respond. Both ring for an
 * emergency. `news`: who is on it, who answered, or that it is over.
 */
type Subject = 'alarm' | 'nudge' | 'news';

interface AlertPush extends Audience {
  subject: Subject;
  /** Unless given, it is the alert's headline, and an emergency's body begins with its time. */
  title?: string;
  body: string;
}

function withTime(watch: WatchRow, alert: AlertRow, now: number, words: string): string {
  if (!isEmergency(alert.type)) return words;
  const when = whenRaised(watch, alarmsOf(alert), now);
  return `${capitalised(when)}. ${words}`;
}

/** How an alarm's push ends: nobody is asked to respond to an alert that someone has taken. */
export async function callToAction(tx: Tx, alert: AlertRow): Promise<string> {
  if (alert.claimedBy) return `${await nameOf(tx.sql, alert.claimedBy)} is on it.`;
  const test = await describeTest(tx, alert);
  return test ? `${test}. Tap to respond.` : 'Tap to respond.';
}

/** Who is testing, if the alert comes from a fall test. */
export async function describeTest(
  { sql }: Tx,
  { fallTesterId }: AlertRow,
): Promise<string | null> {
  return fallTesterId && describeFallTester(await nameOf(sql, fallTesterId));
}

/** A push never holds a location, since it shows on a locked screen and outlives the 7 days. */
@Injectable()
export class AlertPushes {
  constructor(
    private readonly notifier: Notifier,
    private readonly kept: KeptPushes,
  ) {}

  send(tx: Tx, watch: WatchRow, alert: AlertRow, push: AlertPush): Promise<void> {
    const { subject, title = headlineOf(watch, alert), body: words, ...audience } = push;
    const body = push.title ? words : withTime(watch, alert, tx.now, words);
    const priority = subject !== 'news' && isEmergency(alert.type) ? 'high' : 'normal';
    const warning = subject === 'alarm' && !isEmergency(alert.type) ? alert.type : undefined;
    return this.notifier.tell(
      tx,
      { watchId: watch.id, alert, subject, priority, title, body, opens: 'alert', warning },
      audience,
    );
  }

  /** After a claim or a hand back, so that an alarm that reaches a phone late says how things stand. */
  async updateWaitingAlarms(tx: Tx, watch: WatchRow, alert: AlertRow): Promise<void> {
    if (!isEmergency(alert.type)) return;
    const body = withTime(watch, alert, tx.now, await callToAction(tx, alert));
    const words = { title: headlineOf(watch, alert), body };
    await this.kept.reword(tx, watch.id, { alertId: alert.id, subject: 'alarm' }, words);
  }

  withdraw(tx: Tx, alert: AlertRow, subject?: Subject): Promise<void> {
    return this.kept.withdraw(tx, alert.watchId, {
      alertId: alert.id,
      ...(subject && { subject }),
    });
  }
}
