import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { copySqlite, isPostgres } from '@family-sos/backend/operator';
import { explain, UsageError } from '../failure.js';
import { DATABASE } from '../settings/catalogue.js';
import type { Settings } from '../settings/settings.js';
import { say } from '../terminal.js';

/** Fails if the file exists. A backup holds locations, so only its owner may read it. */
const PRIVATE_AND_NEW = { flag: 'wx', mode: 0o600 };

/** The backup takes its name only once it is whole and on the disk. */
export async function backup(settings: Settings, file: string): Promise<void> {
  const { DATABASE_URL } = settings.require(DATABASE);
  if (isPostgres(DATABASE_URL)) {
    throw new UsageError('This command copies a SQLite file. Back PostgreSQL up with pg_dump.');
  }
  const target = resolve(file);
  if (existsSync(target)) throw new Error(`${target} exists already. Name a new file.`);

  const partial = `${target}.${randomUUID()}.partial`;
  const handle = await open(partial, 'wx', PRIVATE_AND_NEW.mode).catch((cause: unknown) => {
    throw new Error(`The backup cannot be written. ${explain(cause).replace(partial, target)}`);
  });
  try {
    await copySqlite(DATABASE_URL, partial);
    await handle.sync();
    await writeFile(target, '', PRIVATE_AND_NEW);
    await rename(partial, target);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
  say(`Saved a backup in ${target}.`);
}
