import type { EmergencyContact } from '@family-sos/contract';
import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post, Put } from '@nestjs/common';
import { Database } from '../../1-base/database/database.js';
import { Allow } from '../../1-base/http/access.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { Contacts, listContacts } from './contacts.service.js';
import { ContactDto, ContactEditDto, ContactOrderDto } from './dto/contact.dto.js';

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

  @Put('order')
  reorder(
    @CurrentCaller() caller: Caller,
    @Body() { ids }: ContactOrderDto,
  ): Promise<EmergencyContact[]> {
    return this.contacts.reorder(caller, ids);
  }

  @Patch(':contactId')
  edit(
    @CurrentCaller() caller: Caller,
    @Param('contactId') id: string,
    @Body() edit: ContactEditDto,
  ): Promise<EmergencyContact> {
    return this.contacts.edit(caller, id, edit);
  }

  @Delete(':contactId')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @Param('contactId') id: string): Promise<void> {
    return this.contacts.delete(caller, id);
  }
}
