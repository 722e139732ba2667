import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { OverviewModule } from '../overview/overview.module.js';
import { PhonesModule } from '../phones/phones.module.js';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletion } from './account-deletion.service.js';
import { FamilyController } from './family.controller.js';
import { Invites } from './invites.js';
import { Members } from './members.js';

@Module({
  imports: [SignInModule, WatchesModule, PhonesModule, AlertsModule, OverviewModule],
  controllers: [AccountDeletionController, FamilyController],
  providers: [AccountDeletion, Invites, Members],
})
export class FamilyModule {}
