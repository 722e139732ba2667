import { sql, SqliteIntrospector, type CreateTableBuilder, type Kysely } from 'kysely';
import { orElse, partOf, required } from './columns.js';

export async function up(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  const tableOfPlaces = (
    name: string,
    owner = partOf('watches'),
  ): CreateTableBuilder<string, string> =>
    schema
      .createTable(name)
      .addColumn('watchId', 'text', owner)
      .addColumn('recordedAt', 'bigint', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('accuracyM', 'integer', required);

  await schema.alterTable('positions').addColumn('changedAt', 'bigint', orElse(0)).execute();
  // Positions are too many to go with their watch in one statement, so they lose that tie.
  if (database.introspection instanceof SqliteIntrospector) {
    // Stored in the order of its key, one watch's day is a few pages and not one for each position.
    await schema.alterTable('positions').renameTo('scattered').execute();
    await tableOfPlaces('positions', required)
      .addColumn('id', 'text', required)
      .addColumn('source', 'text', required)
      .addColumn('address', 'text')
      .addColumn('changedAt', 'bigint', orElse(0))
      .addPrimaryKeyConstraint('positionsKey', ['watchId', 'recordedAt'])
      .modifyEnd(sql`without rowid`)
      .execute();
    await sql`insert into positions
      select "watchId", "recordedAt", lat, lng, "accuracyM", id, source, address, "changedAt"
      from scattered order by "watchId", "recordedAt"`.execute(database);
    await schema.dropTable('scattered').execute();
  } else {
    await schema.alterTable('positions').dropConstraint('positions_watchId_fkey').execute();
  }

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
