import { randomUUID } from 'node:crypto';
import {
  describeFull,
  PHONE_BOOK_RULES,
  type NamedNumber,
  type PhoneBookEntry,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import {
  readWatch,
  WatchRecords,
  type WatchRow,
} from '../../3-people/watch-records/watch-records.service.js';
import { checkAddition, checkEdit, findListed } from '../number-lists/checks.js';
import { listCallers } from './callers.js';
import { listEntries, viewEntry, type PlacedEntry } from './entries.js';
import { emptySlot, fillSlot, resendPhoneBook } from './slots.js';

const SLOT_NUMBERS = Array.from({ length: PHONE_BOOK_RULES.capacity }, (_, index) => index + 1);

const isKept = (entry: PlacedEntry): boolean => !entry.deleting;

/** The lowest, since a watch may have fewer slots than the list has room for. */
function freeSlot(entries: PlacedEntry[]): number | undefined {
  return SLOT_NUMBERS.find(slot => entries.every(entry => entry.slot !== slot));
}

/** Where a deleted entry waits to be erased, writing over it does that too. */
function chooseSlot(entries: PlacedEntry[], phone: string): number {
  const deleted = entries.filter(entry => entry.deleting);
  const twin = deleted.find(entry => entry.phone === phone);
  return twin?.slot ?? freeSlot(entries) ?? Math.min(...deleted.map(entry => entry.slot));
}

/** Entries that failed may be beyond the watch's last slot, so they move to any that is free now. */
async function moveFailedDown(tx: Tx, watch: WatchRow, entries: PlacedEntry[]): Promise<void> {
  for (const entry of entries.filter(it => isKept(it) && it.syncState === 'failed')) {
    const [from, to] = [entry.slot, freeSlot(entries)];
    if (to === undefined || to > from) continue;
    entry.slot = to;
    await tx.sql
      .updateTable('phoneBookEntries')
      .set('slot', to)
      .where('id', '=', entry.id)
      .execute();
    await emptySlot(tx, watch, from);
    await fillSlot(tx, watch, to);
  }
}

async function forget({ sql }: Tx, watchId: string, slot: number): Promise<void> {
  await sql
    .deleteFrom('phoneBookEntries')
    .where(eb => eb.and({ watchId, slot }))
    .execute();
}

async function addEntry(
  tx: Tx,
  watch: WatchRow,
  entries: PlacedEntry[],
  { name, phone }: NamedNumber,
): Promise<PhoneBookEntry> {
  const slot = chooseSlot(entries, phone);
  const entry = { id: randomUUID(), watchId: watch.id, name, phone, slot };
  await forget(tx, watch.id, slot);
  await tx.sql
    .insertInto('phoneBookEntries')
    .values({ ...entry, deleting: 0 })
    .execute();
  await fillSlot(tx, watch, slot);
  return viewEntry({ ...entry, syncState: 'pending', deleting: false });
}

@Injectable()
export class PhoneBook {
  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
    private readonly clock: Clock,
  ) {}

  async list(watchId: string): Promise<PhoneBookEntry[]> {
    const { sql } = this.database;
    const entries = await listEntries(sql, await readWatch(sql, watchId), this.clock.now());
    return entries.map(viewEntry);
  }

  add(caller: Caller, { name, phone }: NamedNumber): Promise<PhoneBookEntry> {
    return this.change(caller, async (tx, watch, entries) => {
      checkAddition(entries.filter(isKept), { name, phone }, PHONE_BOOK_RULES);
      return addEntry(tx, watch, entries, { name, phone });
    });
  }

  /** Adds those of this member and the emergency contacts who are missing, while there is room. */
  addCallers(caller: Caller): Promise<PhoneBookEntry[]> {
    return this.change(caller, async (tx, watch, before) => {
      let entries = before;
      for (const person of await listCallers(tx.sql, caller)) {
        const kept = entries.filter(isKept);
        if (kept.some(({ phone }) => phone === person.phone)) continue;
        if (kept.length >= PHONE_BOOK_RULES.capacity) {
          if (entries === before) throw new Refusal('list_full', describeFull(PHONE_BOOK_RULES));
          break;
        }
        await addEntry(tx, watch, entries, person);
        entries = await listEntries(tx.sql, watch, tx.now);
      }
      return entries.map(viewEntry);
    });
  }

  edit(caller: Caller, id: string, edit: Partial<NamedNumber>): Promise<PhoneBookEntry> {
    return this.change(caller, async (tx, watch, entries) => {
      const kept = entries.filter(isKept);
      const entry = findListed(kept, id);
      const edited = checkEdit(kept, entry, edit);
      const isSame = edited.name === entry.name && edited.phone === entry.phone;
      if (isSame && entry.syncState === 'synced') return viewEntry(entry);
      await tx.sql.updateTable('phoneBookEntries').set(edited).where('id', '=', id).execute();
      await fillSlot(tx, watch, entry.slot);
      return viewEntry({ ...entry, ...edited, syncState: 'pending' });
    });
  }

  /** Deleting again after a failure takes the entry off the list. Its slot still waits to be erased. */
  delete(caller: Caller, id: string): Promise<void> {
    return this.change(caller, async (tx, watch, entries) => {
      const { slot, deleting, syncState } = findListed(entries, id);
      if (deleting && syncState === 'failed') return forget(tx, watch.id, slot);
      await tx.sql
        .updateTable('phoneBookEntries')
        .set('deleting', 1)
        .where('id', '=', id)
        .execute();
      await emptySlot(tx, watch, slot);
    });
  }

  /** Sends the whole book again, since a watch can lose entries that it has acknowledged. */
  retry(caller: Caller): Promise<void> {
    return this.change(caller, async (tx, watch, entries) => {
      await moveFailedDown(tx, watch, entries);
      await resendPhoneBook(tx, watch);
    });
  }

  private change<Result>(
    caller: Caller,
    work: (tx: Tx, watch: WatchRow, entries: PlacedEntry[]) => Promise<Result>,
  ): Promise<Result> {
    return this.watches.changeAsMember(caller, async (tx, watch) =>
      work(tx, watch, await listEntries(tx.sql, watch, tx.now)),
    );
  }
}
