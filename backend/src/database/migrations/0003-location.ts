import type { CreateTableBuilder, Kysely } from 'kysely';
import { orElse, partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const tableOfPlaces = (name: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(name)
      .addColumn('watchId', 'text', partOf('watches'))
      .addColumn('recordedAt', 'bigint', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('accuracyM', 'integer', required);

  await schema.alterTable('positions').addColumn('changedAt', 'bigint', orElse(0)).execute();

  await tableOfPlaces('routers')
    .addColumn('mac', 'text', required)
    .addColumn('cells', 'text', required)
    .addColumn('hereSince', 'bigint', required)
    .addColumn('moves', 'integer', required)
    .addPrimaryKeyConstraint('routersKey', ['watchId', 'mac'])
    .execute();
  await schema
    .createIndex('routersByTime')
    .on('routers')
    .columns(['watchId', 'recordedAt'])
    .execute();

  await tableOfPlaces('addresses')
    .addColumn('address', 'text', required)
    .addPrimaryKeyConstraint('addressesKey', ['watchId', 'recordedAt'])
    .execute();
  await schema
    .createIndex('addressesByPlace')
    .on('addresses')
    .columns(['watchId', 'lat', 'lng'])
    .execute();

  await schema
    .createTable('locatorAnswers')
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('recordedAt', 'bigint', required)
    .addColumn('answer', 'text', required)
    .addPrimaryKeyConstraint('locatorAnswersKey', ['watchId', 'recordedAt'])
    .execute();
}
