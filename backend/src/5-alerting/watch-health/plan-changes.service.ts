import type { PlanStatus } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { PLAN_CHANGED } from '../../1-base/catalogue/job-kinds.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { WatchHealth } from './watch-health.service.js';

const WORDING: Record<PlanStatus, [standing: string, body: string]> = {
  lapsed: ['has lapsed', 'SOS and fall alerts and location are paused until it is renewed.'],
  active: ['is active again', 'Alerts and location are back on.'],
};

/** Tells the family when a change of plan stops or restarts their alerts. */
@Injectable()
export class PlanChanges {
  constructor(watches: WatchRecords, notifier: Notifier, health: WatchHealth) {
    watches.onDue(PLAN_CHANGED, async (tx, watch, { watchId, planStatus }) => {
      if (watch.pairedAt === null) return;
      const [standing, body] = WORDING[planStatus];
      const title = `${watch.wearerName}'s watch plan ${standing}`;
      const warning = planStatus === 'lapsed' ? 'plan_lapsed' : undefined;
      await notifier.tell(tx, { watchId, subject: 'plan', title, body, opens: 'watch', warning });
      if (planStatus === 'active') await health.planRenewed(tx, watch);
    });
  }
}
