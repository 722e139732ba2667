import type { AlertType, EmergencyType } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { updateWatch, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { AlertPushes } from '../alerts/alert-pushes.service.js';
import { findUnresolved, insertAlert } from '../alerts/alert-rows.js';
import { AlertStates } from '../alerts/alert-states.service.js';
import { addLine } from '../alerts/timeline.js';

type HealthType = Exclude<AlertType, EmergencyType>;

const MARKS = { low_battery: 'lowBatteryAlertedAt', offline: 'offlineAlertedAt' } as const;

/** False on a lapsed plan, and from an alert until its cause has passed, whoever resolves it. */
export const isArmed = (watch: WatchRow, type: HealthType): boolean =>
  watch.planStatus === 'active' && watch[MARKS[type]] === null;

/** Opens and clears the alerts about the watch itself. They have no deadline, so never escalate. */
@Injectable()
export class HealthAlerts {
  constructor(
    private readonly states: AlertStates,
    private readonly pushes: AlertPushes,
  ) {}

  async open(
    tx: Tx,
    watch: WatchRow,
    type: HealthType,
    { cause, advice }: { cause: string; advice: string },
  ): Promise<void> {
    await updateWatch(tx, watch, { [MARKS[type]]: tx.now });
    const alert = await insertAlert(tx, watch.id, type);
    await addLine(tx, alert.id, { kind: 'alarm', tone: 'waiting', text: cause });
    await this.pushes.send(tx, watch, alert, { subject: 'alarm', body: `${cause}. ${advice}` });
  }

  /** Arms the alert again. If nobody has resolved it, it clears, and `news` is pushed if given. */
  async clear(
    tx: Tx,
    watch: WatchRow,
    type: HealthType,
    { cause, news }: { cause: string; news?: string },
  ): Promise<void> {
    await updateWatch(tx, watch, { [MARKS[type]]: null });
    const alert = await findUnresolved(tx, watch.id, type);
    if (!alert) return;
    await this.states.resolve(tx, alert, null);
    await addLine(tx, alert.id, { kind: 'resolve', tone: 'good', text: cause });
    if (!news) return;
    await this.pushes.send(tx, watch, alert, { subject: 'news', title: news, body: `${cause}.` });
  }
}
