import { Module } from '@nestjs/common';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { ChangeHints } from './change-hints.service.js';
import { DevicesController } from './devices.controller.js';
import { Devices } from './devices.service.js';
import { IdleSessions } from './idle-sessions.service.js';
import { KeptPushes } from './kept-pushes.service.js';
import { LiveGateway } from './live.gateway.js';
import { Notifier } from './notifier.service.js';
import { OpenApps } from './open-apps.service.js';
import { OutsidePushes } from './outside-pushes.service.js';
import { PushReceipts } from './push-receipts.service.js';
import { SocketSends } from './socket-sends.service.js';

@Module({
  imports: [SignInModule],
  controllers: [DevicesController],
  providers: [
    ChangeHints,
    Devices,
    IdleSessions,
    KeptPushes,
    LiveGateway,
    Notifier,
    OpenApps,
    OutsidePushes,
    PushReceipts,
    SocketSends,
  ],
  exports: [KeptPushes, Notifier, PushReceipts, SocketSends],
})
export class NotificationsModule {}
