import type { Kysely } from 'kysely';
import { key, partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('phoneBookEntries')
    .addColumn('id', 'text', key)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('slot', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('deleting', 'integer', required)
    .addUniqueConstraint('phoneBookEntriesBySlot', ['watchId', 'slot'])
    .execute();

  await schema
    .createTable('phoneBookSlots')
    .addColumn('imei', 'text', required)
    .addColumn('slot', 'integer', required)
    .addColumn('written', 'integer', required)
    .addColumn('status', 'text', required)
    .addPrimaryKeyConstraint('phoneBookSlotsKey', ['imei', 'slot'])
    .execute();
}
