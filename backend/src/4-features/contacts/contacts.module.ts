import { Module } from '@nestjs/common';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { ContactsController } from './contacts.controller.js';
import { Contacts } from './contacts.service.js';

@Module({ imports: [WatchRecordsModule], controllers: [ContactsController], providers: [Contacts] })
export class ContactsModule {}
