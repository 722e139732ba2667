import type { EmergencyContact } from '@family-sos/contract';
import { Body, Controller, Param } from '@nestjs/common';
import { Database } from '../../1-base/database/database.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { Contacts, listContacts } from './contacts.service.js';
import { ContactDto, ContactEditDto, ContactOrderDto } from './dto/contact.dto.js';

@Controller()
export class ContactsController {
  constructor(
    private readonly database: Database,
    private readonly contacts: Contacts,
  ) {}

  @Route('GET watches/:watchId/contacts')
  list(@CurrentCaller() { watchId }: Caller): Promise<EmergencyContact[]> {
    return listContacts(this.database.sql, watchId);
  }

  @Route('POST watches/:watchId/contacts')
  add(@CurrentCaller() caller: Caller, @Body() contact: ContactDto): Promise<EmergencyContact> {
    return this.contacts.add(caller, contact);
  }

  @Route('PUT watches/:watchId/contacts/order')
  reorder(
    @CurrentCaller() caller: Caller,
    @Body() { ids }: ContactOrderDto,
  ): Promise<EmergencyContact[]> {
    return this.contacts.reorder(caller, ids);
  }

  @Route('PATCH watches/:watchId/contacts/:contactId')
  edit(
    @CurrentCaller() caller: Caller,
    @Param('contactId') id: string,
    @Body() edit: ContactEditDto,
  ): Promise<EmergencyContact> {
    return this.contacts.edit(caller, id, edit);
  }

  @Route('DELETE watches/:watchId/contacts/:contactId')
  delete(@CurrentCaller() caller: Caller, @Param('contactId') id: string): Promise<void> {
    return this.contacts.delete(caller, id);
  }
}
