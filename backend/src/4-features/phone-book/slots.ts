import { isDeepStrictEqual } from 'node:util';
import { PHONE_BOOK_DUE, WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Revision } from '../../2-links/watch-link/sync-runner.js';
import { wakeSyncRunner } from '../../3-people/watch-records/sync-runners.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import type { Slot } from './sync-machine.js';

async function readSlots({ sql }: Tx, watch: WatchRow): Promise<Slot[]> {
  const rows = await sql
    .selectFrom('phoneBookSlots as slots')
    .leftJoin('phoneBookEntries as entries', join =>
      join
        .onRef('entries.slot', '=', 'slots.slot')
        .on('watchId', '=', watch.id)
        .on('deleting', '=', 0),
    )
    .select(['slots.slot', 'written', 'status', 'name', 'phone'])
    .where('imei', '=', watch.imei)
    .orderBy('slots.slot')
    .execute();
  return rows.map(({ slot, written, status, name, phone }) => ({
    number: slot,
    wanted: name === null || phone === null ? null : { name, phone },
    written: written === 1,
    status,
  }));
}

/** A slot that should be empty and is needs no record, and neither does the entry deleted from it. */
async function storeSlot({ sql }: Tx, watch: WatchRow, slot: Slot): Promise<void> {
  const { number, wanted, written, status } = slot;
  const key = { imei: watch.imei, slot: number };
  if (wanted || (written && status !== 'synced')) {
    await sql
      .updateTable('phoneBookSlots')
      .set({ written: written ? 1 : 0, status })
      .where(eb => eb.and(key))
      .execute();
    return;
  }
  await sql
    .deleteFrom('phoneBookSlots')
    .where(eb => eb.and(key))
    .execute();
  await sql
    .deleteFrom('phoneBookEntries')
    .where(eb => eb.and({ watchId: watch.id, slot: number }))
    .execute();
}

/** Applies a revision to the slots of a locked watch. It must keep their number and order. */
export async function reviseSlots(
  tx: Tx,
  watch: WatchRow,
  revision: Revision<Slot[]>,
): Promise<void> {
  const before = await readSlots(tx, watch);
  const after = revision(before, { now: tx.now, connectionId: watch.connectionId });
  const changed = after.filter((slot, index) => !isDeepStrictEqual(slot, before[index]));
  for (const slot of changed) await storeSlot(tx, watch, slot);
  if (changed.length > 0) tx.signal(WATCH_CHANGED, watch.id);
}

/** Has a slot written with its entry as that now stands. */
export async function fillSlot(tx: Tx, watch: WatchRow, slot: number): Promise<void> {
  await tx.sql
    .insertInto('phoneBookSlots')
    .values({ imei: watch.imei, slot, written: 0, status: 'due' })
    .onConflict(conflict => conflict.columns(['imei', 'slot']).doUpdateSet({ status: 'due' }))
    .execute();
  wakeSyncRunner(tx, PHONE_BOOK_DUE, watch);
}

/** Has every entry written again, and every failed erasure tried again. */
export async function resendPhoneBook(tx: Tx, watch: WatchRow): Promise<void> {
  await reviseSlots(tx, watch, slots => slots.map(slot => ({ ...slot, status: 'due' })));
  wakeSyncRunner(tx, PHONE_BOOK_DUE, watch);
}

/** Has a slot erased. One that was never written to is done with at once. */
export async function emptySlot(tx: Tx, watch: WatchRow, number: number): Promise<void> {
  await emptySlots(tx, watch, slot => slot.number === number);
}

/** For unpairing. The slots are erased when the watch can be reached, whoever has it by then. */
export async function clearPhoneBook(tx: Tx, watch: WatchRow): Promise<void> {
  await emptySlots(tx, watch, () => true);
}

async function emptySlots(tx: Tx, watch: WatchRow, which: (slot: Slot) => boolean): Promise<void> {
  for (const slot of (await readSlots(tx, watch)).filter(which)) {
    await storeSlot(tx, watch, { ...slot, wanted: null, status: 'due' });
  }
  wakeSyncRunner(tx, PHONE_BOOK_DUE, watch);
}
