import { randomUUID } from 'node:crypto';
import { MAX_CONTACTS, type EmergencyContact, type NamedNumber } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/engine.js';
import { Refusal } from '../http/refusal.js';
import type { Caller } from '../watches/membership.js';
import { Watches } from '../watches/watches.js';

export function listContacts(sql: Sql, watchId: string): Promise<EmergencyContact[]> {
  return sql
    .selectFrom('contacts')
    .selectAll()
    .where('watchId', '=', watchId)
    .orderBy('order')
    .execute();
}

@Injectable()
export class Contacts {
  constructor(private readonly watches: Watches) {}

  add(caller: Caller, { name, phone }: NamedNumber): Promise<EmergencyContact> {
    return this.watches.change(caller, async ({ sql }, { id: watchId }) => {
      const contacts = await listContacts(sql, watchId);
      const twin = contacts.find(contact => contact.phone === phone);
      if (twin) throw new Refusal('duplicate', `${twin.name} already has this number.`, 'phone');
      if (contacts.length >= MAX_CONTACTS) {
        throw new Refusal('list_full', `There can be ${MAX_CONTACTS} contacts. Delete one first.`);
      }
      const contact = { id: randomUUID(), watchId, name, phone, order: contacts.length + 1 };
      await sql.insertInto('contacts').values(contact).execute();
      return contact;
    });
  }
}
