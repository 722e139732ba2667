import { Module } from '@nestjs/common';
import { WatchesModule } from '../watches/watches.module.js';
import { BookCouriers } from './couriers.js';
import { PhoneBookController } from './phone-book.controller.js';
import { PhoneBook } from './phone-book.js';

@Module({
  imports: [WatchesModule],
  controllers: [PhoneBookController],
  providers: [BookCouriers, PhoneBook],
  exports: [BookCouriers],
})
export class PhoneBookModule {}
