import { FALL_OUTCOME_WORDS, type FallOutcome } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../../1-base/http/refusal.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { readAlert, updateAlert, type AlertRow } from './alert-rows.js';
import { addLine } from './timeline.js';

export function refuseFalseTest(alert: AlertRow, fallOutcome: FallOutcome | undefined): void {
  if (fallOutcome === 'test' && alert.fallTesterId === null) {
    throw new Refusal('not_a_test', 'This alert is not part of a fall test. Treat it as real.');
  }
}

/** Lets any member say whether an alert's fall was real, or correct what was said. */
@Injectable()
export class FallOutcomes {
  constructor(private readonly watches: WatchRecords) {}

  mark(caller: Caller, alertId: string, fallOutcome: FallOutcome): Promise<void> {
    return this.watches.changeAsMember(caller, async tx => {
      const alert = await readAlert(tx.sql, alertId);
      if (alert.fallHeardAt === null) {
        throw new Refusal('invalid_input', 'The watch reported no fall in this alert.');
      }
      refuseFalseTest(alert, fallOutcome);
      if (alert.fallOutcome === fallOutcome) return;
      await updateAlert(tx, alert, { fallOutcome });
      const name = await nameOf(tx.sql, caller.userId);
      const text = `${name} marked it as ${FALL_OUTCOME_WORDS[fallOutcome]}`;
      await addLine(tx, alertId, { kind: 'resolve', tone: 'neutral', text });
    });
  }
}
