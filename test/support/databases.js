import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase, runSql } from './postgres-cluster.js';

const POSTGRES = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(POSTGRES);

/** An empty folder that is removed when the test ends. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'family-sos-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * The address of an empty database that lasts until the test ends: on the PostgreSQL server that
 * TEST_DATABASE_URL names, or else SQLite, in a file if it must outlive a process.
 */
export async function freshDatabase({ durable = false } = {}) {
  if (!POSTGRES) return durable ? join(await scratchFolder(), 'test.sqlite') : ':memory:';
  const { name, url } = await createDatabase(POSTGRES);
  onTestFinished(() => runSql(POSTGRES, `DROP DATABASE ${name} WITH (FORCE)`));
  return url;
}
