import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { JobsModule } from '../../1-base/jobs/jobs.module.js';
import { Log } from '../../1-base/log/log.js';
import { ADAPTERS, ChannelHealth } from '../../2-links/channels/channel-health.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { LookUps } from '../../2-links/channels/look-ups.js';
import { MonitoredChannels } from '../../2-links/channels/monitored-channels.service.js';
import { WorkingChannels } from '../../2-links/channels/working-channels.service.js';
import { CALL_LINES, USUAL_CALL_LINES } from '../../2-links/telephony/phone-lines.service.js';
import { PhoneVerificationModule } from '../../3-people/phone-verification/phone-verification.module.js';
import { SessionGuard } from '../../3-people/sign-in/session.guard.js';
import { SignInModule } from '../../3-people/sign-in/sign-in.module.js';
import { ContactsModule } from '../../4-features/contacts/contacts.module.js';
import { PhoneBookModule } from '../../4-features/phone-book/phone-book.module.js';
import { EscalationModule } from '../../5-alerting/escalation/escalation.module.js';
import { MAP_LINK } from '../../5-alerting/escalation/messages.service.js';
import { PhoneTestsModule } from '../../5-alerting/phone-tests/phone-tests.module.js';
import { WarningsModule } from '../../5-alerting/warnings/warnings.module.js';
import { FallDetectionModule } from '../fall-detection/fall-detection.module.js';
import { FamilyModule } from '../family/family.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { ChannelsController } from './channels.controller.js';
import { HealthController } from './health.controller.js';
import { MembershipGuard } from './membership.guard.js';

/** What the server is handed, and every feature may inject. */
export interface Dependencies {
  clock: Clock;
  channels: Channels;
  lookUps: LookUps;
  log: Log;
  /** A URL with `{lat}` and `{lng}` in it, for texts. */
  mapLink: string | null;
  /** How many calls the trunk carries at once. */
  callLines?: number;
}

@Module({
  imports: [
    ScheduleModule.forRoot(),
    JobsModule,
    SignInModule,
    ContactsModule,
    EscalationModule,
    FallDetectionModule,
    FamilyModule,
    WatchesModule,
    PhoneBookModule,
    PhoneTestsModule,
    PhoneVerificationModule,
    ReportsModule,
    WarningsModule,
  ],
  controllers: [ChannelsController, HealthController],
  providers: [
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_GUARD, useClass: MembershipGuard },
  ],
})
export class RootModule {
  static register(
    database: Database,
    { clock, channels, lookUps, log, mapLink, callLines = USUAL_CALL_LINES }: Dependencies,
  ): DynamicModule {
    const providers = [
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      { provide: ADAPTERS, useValue: channels },
      { provide: Channels, useClass: MonitoredChannels },
      ChannelHealth,
      WorkingChannels,
      { provide: LookUps, useValue: lookUps },
      { provide: Log, useValue: log },
      { provide: MAP_LINK, useValue: mapLink },
      { provide: CALL_LINES, useValue: callLines },
    ];
    return { module: RootModule, global: true, providers, exports: providers };
  }
}
