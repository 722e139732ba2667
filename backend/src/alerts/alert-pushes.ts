import { alertHeadline, isEmergency } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import { KeptPushes } from '../phones/kept-pushes.js';
import { Notifier, type Audience } from '../phones/notifier.js';
import type { WatchRow } from '../watches/watches.js';
import type { AlertRow } from './alert-rows.js';

/**
 * `alarm`: the watch raised it. `nudge`: somebody still needs to respond. Both ring for an
 * emergency. `news`: who is on it, who answered, or that it is over.
 */
type Subject = 'alarm' | 'nudge' | 'news';

interface AlertPush extends Audience {
  subject: Subject;
  /** The alert's headline, unless given. */
  title?: string;
  body: string;
}

/** A push never holds a location, since it shows on a locked screen and outlives the 7 days. */
@Injectable()
export class AlertPushes {
  constructor(
    private readonly notifier: Notifier,
    private readonly kept: KeptPushes,
  ) {}

  send(tx: Tx, watch: WatchRow, alert: AlertRow, push: AlertPush): Promise<void> {
    const {
      subject,
      title = alertHeadline(alert.type, watch.wearerName),
      body,
      ...audience
    } = push;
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
