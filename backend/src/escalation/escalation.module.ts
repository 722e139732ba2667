import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { TelephonyModule } from '../telephony/telephony.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { Calls } from './calls.js';
import { Escalation } from './escalation.js';
import { FamilyWaking } from './family-waking.service.js';
import { MemberCalls } from './member-calls.service.js';
import { Messages } from './messages.js';
import { StepCaller } from './step-caller.service.js';
import { StepTracker } from './step-tracker.service.js';
import { Texts } from './texts.js';

@Module({
  imports: [WatchesModule, AlertsModule, TelephonyModule],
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
