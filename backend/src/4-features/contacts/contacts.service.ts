import { randomUUID } from 'node:crypto';
import { CONTACT_RULES, type EmergencyContact, type NamedNumber } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CONTACT_ADDED } from '../../1-base/catalogue/job-kinds.js';
import type { Sql } from '../../1-base/database/engine.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { forgetTest } from '../../3-people/phone-test-results/phone-test-rows.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { checkAddition, checkEdit, findListed } from '../number-lists/checks.js';

export function listContacts(sql: Sql, watchId: string): Promise<EmergencyContact[]> {
  return sql
    .selectFrom('contacts')
    .select(['id', 'watchId', 'name', 'phone', 'order'])
    .where('watchId', '=', watchId)
    .orderBy('order')
    .execute();
}

/** The id of the member who added this contact, if it is known. */
export async function adderOf(sql: Sql, contactId: string): Promise<string | null> {
  const query = sql.selectFrom('contacts').select('addedBy').where('id', '=', contactId);
  return (await query.executeTakeFirstOrThrow()).addedBy;
}

async function renumber(sql: Sql, contacts: EmergencyContact[]): Promise<EmergencyContact[]> {
  const numbered = contacts.map((contact, index) => ({ ...contact, order: index + 1 }));
  for (const { id, order } of numbered) {
    await sql.updateTable('contacts').set({ order }).where('id', '=', id).execute();
  }
  return numbered;
}

/** An escalation that called the watch would reach only the person who needs the help. */
function refuseWatchNumber(watch: WatchRow, phone: string): void {
  if (phone !== watch.phoneNumber) return;
  const message = "That is the watch's own number. Enter the number of someone who can help.";
  throw new Refusal('invalid_input', message, 'phone');
}

/** The same rule, for a watch whose number is changing. */
export async function refuseContactNumber(sql: Sql, watchId: string, phone: string): Promise<void> {
  const contact = (await listContacts(sql, watchId)).find(other => other.phone === phone);
  if (!contact) return;
  const message = `That is the number of ${contact.name}, an emergency contact. Enter the watch's own.`;
  throw new Refusal('invalid_input', message, 'phoneNumber');
}

/** Edits do not affect a running escalation, whose steps have their own copies of name and number. */
@Injectable()
export class Contacts {
  constructor(
    private readonly watches: WatchRecords,
    private readonly jobs: Jobs,
  ) {}

  add(caller: Caller, { name, phone }: NamedNumber): Promise<EmergencyContact> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      refuseWatchNumber(watch, phone);
      const { watchId } = caller;
      const contacts = await listContacts(tx.sql, watchId);
      checkAddition(contacts, { name, phone }, CONTACT_RULES);
      const contact = { id: randomUUID(), watchId, name, phone, order: contacts.length + 1 };
      await tx.sql
        .insertInto('contacts')
        .values({ ...contact, addedBy: caller.userId })
        .execute();
      await this.jobs.schedule(tx, CONTACT_ADDED, { watchId, contactId: contact.id });
      return contact;
    });
  }

  edit(caller: Caller, id: string, edit: Partial<NamedNumber>): Promise<EmergencyContact> {
    return this.change(caller, async (sql, contacts, watch) => {
      const contact = findListed(contacts, id);
      if (edit.phone) refuseWatchNumber(watch, edit.phone);
      const edited = checkEdit(contacts, contact, edit);
      await sql.updateTable('contacts').set(edited).where('id', '=', id).execute();
      if (edited.phone !== contact.phone) await forgetTest(sql, id);
      return { ...contact, ...edited };
    });
  }

  delete(caller: Caller, id: string): Promise<void> {
    return this.change(caller, async (sql, contacts) => {
      contacts.splice(contacts.indexOf(findListed(contacts, id)), 1);
      await sql.deleteFrom('contacts').where('id', '=', id).execute();
      await renumber(sql, contacts);
    });
  }

  reorder(caller: Caller, ids: string[]): Promise<EmergencyContact[]> {
    return this.change(caller, (sql, contacts) => {
      if (ids.length !== contacts.length || !contacts.every(({ id }) => ids.includes(id))) {
        const message = 'Someone else has just changed the contacts. Check them and try again.';
        throw new Refusal('list_changed', message);
      }
      const ordered = contacts.toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
      return renumber(sql, ordered);
    });
  }

  private change<Result>(
    caller: Caller,
    work: (sql: Sql, contacts: EmergencyContact[], watch: WatchRow) => Promise<Result>,
  ): Promise<Result> {
    return this.watches.changeAsMember(caller, async ({ sql }, watch) =>
      work(sql, await listContacts(sql, watch.id), watch),
    );
  }
}
