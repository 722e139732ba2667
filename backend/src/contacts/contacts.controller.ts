import type { EmergencyContact } from '@family-sos/contract';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Database } from '../database/database.js';
import { Allow } from '../http/access.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { Contacts, listContacts } from './contacts.js';
import { ContactDto } from './dto/contact.dto.js';

@Controller('watches/:watchId/contacts')
@Allow('member')
export class ContactsController {
  constructor(
    private readonly database: Database,
    private readonly contacts: Contacts,
  ) {}

  @Get()
  list(@CurrentCaller() { watchId }: Caller): Promise<EmergencyContact[]> {
    return listContacts(this.database.sql, watchId);
  }

  @Post()
  add(@CurrentCaller() caller: Caller, @Body() contact: ContactDto): Promise<EmergencyContact> {
    return this.contacts.add(caller, contact);
  }
}
