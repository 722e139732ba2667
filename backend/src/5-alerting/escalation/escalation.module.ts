import { Module } from '@nestjs/common';
import { TelephonyModule } from '../../2-links/telephony/telephony.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { AlertsModule } from '../alerts/alerts.module.js';
import { Calls } from './calls.service.js';
import { Escalation } from './escalation.service.js';
import { FamilyWaking } from './family-waking.service.js';
import { MemberCalls } from './member-calls.service.js';
import { Messages } from './messages.service.js';
import { StepCaller } from './step-caller.service.js';
import { StepTracker } from './step-tracker.service.js';
import { Texts } from './texts.service.js';

@Module({
  imports: [WatchRecordsModule, AlertsModule, TelephonyModule],
  providers: [
    Calls,
    Escalation,
    FamilyWaking,
    MemberCalls,
    Messages,
    StepCaller,
    StepTracker,
    Texts,
  ],
})
export class EscalationModule {}
