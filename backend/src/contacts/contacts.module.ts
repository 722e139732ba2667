import { Module } from '@nestjs/common';
import { WatchesModule } from '../watches/watches.module.js';
import { ContactsController } from './contacts.controller.js';
import { Contacts } from './contacts.js';

@Module({ imports: [WatchesModule], controllers: [ContactsController], providers: [Contacts] })
export class ContactsModule {}
