import { Module } from '@nestjs/common';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { PhoneBookController } from './phone-book.controller.js';
import { PhoneBook } from './phone-book.service.js';
import { BookSyncRunners } from './sync-runners.service.js';

@Module({
  imports: [WatchRecordsModule],
  controllers: [PhoneBookController],
  providers: [BookSyncRunners, PhoneBook],
  exports: [BookSyncRunners],
})
export class PhoneBookModule {}
