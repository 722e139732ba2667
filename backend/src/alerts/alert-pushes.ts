import { isEmergency } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import { KeptPushes } from '../phones/kept-pushes.js';
import { Notifier, type Audience } from '../phones/notifier.js';
import type { WatchRow } from '../watches/watches.js';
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

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** A push never holds a location, since it shows on a locked screen and outlives the 7 days. */
@Injectable()
export class AlertPushes {
  constructor(
    private readonly notifier: Notifier,
    private readonly kept: KeptPushes,
  ) {}

  send(tx: Tx, watch: WatchRow, alert: AlertRow, push: AlertPush): Promise<void> {
    const { subject, title = headlineOf(watch, alert), body: words, ...audience } = push;
    const isTimed = !push.title && isEmergency(alert.type);
    const when = isTimed && whenRaised(watch, alarmsOf(alert), tx.now);
    const body = when ? `${capitalised(when)}. ${words}` : words;
    const priority = subject !== 'news' && isEmergency(alert.type) ? 'high' : 'normal';
    return this.notifier.tell(
      tx,
      { watchId: watch.id, alert, subject, priority, title, body, opens: 'alert' },
      audience,
    );
  }

  withdraw(tx: Tx, alert: AlertRow, subject?: Subject): Promise<void> {
    return this.kept.withdraw(tx, alert.watchId, {
      alertId: alert.id,
      ...(subject && { subject }),
    });
  }
}
