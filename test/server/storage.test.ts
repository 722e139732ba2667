import { statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { Retention } from '../../backend/src/4-features/positions/retention.service.js';
import { startBareBackend } from '../support/bare-backend.js';
import { freshDatabase, scratchFolder, startWorld } from '../support/index.js';

test('a second server is refused on one SQLite file, which only its owner can read', async () => {
  const databaseUrl = join(await scratchFolder(), 'one.sqlite');
  await startWorld({ databaseUrl });
  await expect(startWorld({ databaseUrl })).rejects.toThrow('Another server is using');
  expect(statSync(databaseUrl).mode & 0o077).toBe(0);
});

test('a production server refuses a demo database', async () => {
  const databaseUrl = await freshDatabase({ durable: true });
  await (await startWorld({ databaseUrl })).close();
  const production = startBareBackend({ databaseUrl });
  await expect(production).rejects.toThrow('This is a demo database');
});

test('a database in a newer format is refused, and the message says why', async () => {
  const databaseUrl = await freshDatabase({ durable: true });
  const backend = await startBareBackend({ databaseUrl });
  await sql`insert into kysely_migration values ('0999-future', '2999-01-01T00:00:00.000Z')`.execute(
    backend.database.sql,
  );
  await backend.close();
  await expect(startBareBackend({ databaseUrl })).rejects.toThrow(
    /newer release .* format 999.* Upgrade the program/,
  );
});

test("reads go on while another program holds SQLite's write lock, and a write waits for it", async () => {
  const databaseUrl = join(await scratchFolder(), 'locked.sqlite');
  const world = await startWorld({ databaseUrl });
  const { anna, watch, latestAlert } = await world.family({ watch: 'raw' });
  await watch.sos();
  const { id } = await latestAlert();
  await world.settle();
  const other = new Sqlite(databaseUrl).exec('begin immediate');
  onTestFinished(() => void other.close());

  const claim = anna.post(`alerts/${id}/claim`);
  for (let reads = 0; reads < 5; reads++) {
    expect(await anna.get(`alerts/${id}`)).toMatchObject({ state: 'open' });
  }
  other.exec('commit');

  expect(await claim).toMatchObject({ state: 'claimed' });
});

test('positions are deleted once they are 7 days old', async () => {
  const DAY = 86_400_000;
  const world = await startWorld();
  const { watch } = await world.family({ watch: 'raw' });
  const now = await world.now();
  await watch.position({ at: now - 6 * DAY, lat: 50 });
  await watch.position({ at: now - 4 * DAY, lat: 51 });
  const { database } = world.backend;
  await new Retention(database, { now: () => now + 2 * DAY }).deleteOldPositions();
  expect(await database.sql.selectFrom('positions').select('lat').execute()).toEqual([{ lat: 51 }]);
});
