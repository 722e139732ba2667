import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ADAPTERS, ChannelHealth } from '../channels/channel-health.service.js';
import { Channels } from '../channels/channels.js';
import { LookUps } from '../channels/look-ups.js';
import { MonitoredChannels } from '../channels/monitored-channels.js';
import { WorkingChannels } from '../channels/working-channels.js';
import { Clock } from '../clock/clock.js';
import { ContactsModule } from '../contacts/contacts.module.js';
import { Database } from '../database/database.js';
import { EscalationModule } from '../escalation/escalation.module.js';
import { MAP_LINK } from '../escalation/messages.js';
import { FamilyModule } from '../family/family.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { Log } from '../log/log.js';
import { PairingModule } from '../pairing/pairing.module.js';
import { PhoneBookModule } from '../phone-book/phone-book.module.js';
import { PhoneTestsModule } from '../phone-tests/phone-tests.module.js';
import { PhoneVerificationModule } from '../phone-verification/phone-verification.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { SessionGuard } from '../sign-in/session.guard.js';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { CALL_LINES, USUAL_CALL_LINES } from '../telephony/phone-lines.service.js';
import { WarningsModule } from '../warnings/warnings.module.js';
import { MembershipGuard } from '../watches/membership.guard.js';
import { ChannelsController } from './channels.controller.js';
import { HealthController } from './health.controller.js';

/** What the server is handed, and every feature may inject. */
export interface Surroundings {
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
    FamilyModule,
    PairingModule,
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
  static around(
    database: Database,
    { clock, channels, lookUps, log, mapLink, callLines = USUAL_CALL_LINES }: Surroundings,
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
