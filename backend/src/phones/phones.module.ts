import { Module } from '@nestjs/common';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { ChangeHints } from './change-hints.js';
import { DevicesController } from './devices.controller.js';
import { Devices } from './devices.js';
import { KeptPushes } from './kept-pushes.js';
import { LiveGateway } from './live-gateway.js';
import { Notifier } from './notifier.js';
import { OpenApps } from './open-apps.js';
import { OutsidePushes } from './outside-pushes.js';
import { ReceiptsService } from './receipts.service.js';
import { SocketSends } from './socket-sends.service.js';

@Module({
  imports: [SignInModule],
  controllers: [DevicesController],
  providers: [
    ChangeHints,
    Devices,
    KeptPushes,
    LiveGateway,
    Notifier,
    OpenApps,
    OutsidePushes,
    ReceiptsService,
    SocketSends,
  ],
  exports: [KeptPushes, Notifier, ReceiptsService, SocketSends],
})
export class PhonesModule {}
