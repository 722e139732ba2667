import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { SignInModule } from '../../3-people/sign-in/sign-in.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { AlertsModule } from '../../5-alerting/alerts/alerts.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletion } from './account-deletion.service.js';
import { FamilyController } from './family.controller.js';
import { Invites } from './invites.service.js';
import { Members } from './members.service.js';

@Module({
  imports: [SignInModule, WatchRecordsModule, NotificationsModule, AlertsModule, WatchesModule],
  controllers: [AccountDeletionController, FamilyController],
  providers: [AccountDeletion, Invites, Members],
})
export class FamilyModule {}
