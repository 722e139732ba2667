import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { FallTests } from '../../4-features/fall-sensitivity/fall-tests.service.js';
import type { AlarmReading } from './alarm-reading.js';
import { updateAlert, type AlertRow } from './alert-rows.js';
import { wakingOf } from './alert-states.service.js';
import { EscalationPort } from './escalation-port.service.js';
import { addLine } from './timeline.js';

/** Decides which alarms belong to a fall test. Any that might not is treated as real. */
@Injectable()
export class FallTestAlerts {
  constructor(
    private readonly tests: FallTests,
    private readonly jobs: Jobs,
    private readonly escalation: EscalationPort,
  ) {}

  /** For an alarm that opens the alert `alertId`: who is testing, if it is their test's fall. */
  async opens(
    tx: Tx,
    watch: WatchRow,
    alarm: AlarmReading,
    alertId: string,
  ): Promise<string | null> {
    const isFall = alarm.type === 'fall';
    const testerId = isFall ? await this.tests.testerOf(tx, watch, alarm.raisedAt) : null;
    if (testerId) await this.tests.noticed(tx, watch, { id: alertId, fallLevel: alarm.fallLevel });
    else await this.tests.abandon(tx, watch);
    return testerId;
  }

  /** Only another drop within the test's minutes leaves its alert a test. */
  async joins(tx: Tx, alert: AlertRow, { type, raisedAt }: AlarmReading): Promise<void> {
    if (alert.fallTesterId === null) return;
    if (type === 'fall' && (await this.tests.covers(tx, alert.id, raisedAt))) return;
    await updateAlert(tx, alert, { fallTesterId: null });
    await addLine(tx, alert.id, { kind: 'alarm', tone: 'bad', text: 'This is no longer a test' });
    if (alert.state === 'claimed') return;
    // The waking starts afresh, since all that has been sent so far spoke of a test.
    await this.jobs.scheduleAll(tx, [wakingOf(alert, tx.now)]);
    await this.escalation.handler.testTurnedReal(tx, alert);
  }
}
