import { copyFileSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { scratchFolder, startServedWorld } from '../support/index.js';
import { Program } from '../support/program.js';

test('a backup taken during writes restores the family and its open alert', async () => {
  const [data, backups] = [await scratchFolder(), await scratchFolder()];
  const [DATABASE_URL, copy] = [join(data, 'sos.sqlite'), join(backups, "Anna's copy.sqlite")];
  const world = await startServedWorld({ DATABASE_URL });
  const { anna, watch, watchId, latestAlert } = await world.family({ people: ['Anna'] });
  await watch.sos();
  const { id } = await latestAlert();

  let result;
  void world.program.run('backup', copy).then(ended => (result = ended));
  while (!result) await watch.position();
  expect(result).toMatchObject({ code: 0 });
  expect(readdirSync(backups)).toEqual(["Anna's copy.sqlite"]);
  expect(statSync(copy).mode & 0o077).toBe(0);
  const file = new Sqlite(copy, { readonly: true });
  expect(file.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(file.pragma('foreign_key_check')).toEqual([]);
  file.close();

  await anna.post(`alerts/${id}/claim`);
  await world.kill();
  for (const ending of ['', '-wal', '-shm']) rmSync(DATABASE_URL + ending);
  copyFileSync(copy, DATABASE_URL);
  await world.restart();
  expect(await anna.get(`alerts/${id}`)).toMatchObject({ state: 'open' });
  expect(await anna.get(`watches/${watchId}/contacts`)).toHaveLength(2);
  await (await world.rawWatch(watch.imei)).heartbeat();
});

test('a backup that cannot be made says why, and touches no file', async () => {
  const cwd = await scratchFolder();
  writeFileSync(join(cwd, 'earlier.sqlite'), 'an earlier backup');
  for (const [DATABASE_URL, file, code, words] of [
    ['sos.sqlite', 'earlier.sqlite', 1, 'exists already'],
    ['sos.sqlite', 'no/folder.sqlite', 1, 'cannot be written'],
    ['sos.sqlite', 'new.sqlite', 1, 'There is no database at'],
    ['earlier.sqlite', 'new.sqlite', 1, 'not a database'],
    ['postgres://127.0.0.1/sos', 'new.sqlite', 2, 'pg_dump'],
  ] as const) {
    const result = await new Program({ DATABASE_URL }, { cwd }).run('backup', file);
    expect(result).toMatchObject({ code, stderr: expect.stringContaining(words) });
  }
  expect(readdirSync(cwd)).toEqual(['earlier.sqlite']);
  expect(readFileSync(join(cwd, 'earlier.sqlite'), 'utf8')).toBe('an earlier backup');
});
