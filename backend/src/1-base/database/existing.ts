import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { SECOND } from '@family-sos/contract';
import type Sqlite from 'better-sqlite3';

/** Every database that a server has opened holds this value. */
const MARK = "select value from notes where key = 'mode'";
const ADVICE = 'Check DATABASE_URL. A new database is made by starting "family-sos serve".';
const NO_SUCH_TABLE = '42P01';

export const isPostgres = (databaseUrl: string): boolean => /^postgres(ql)?:\/\//.test(databaseUrl);

async function openReadOnly(path: string): Promise<Sqlite.Database> {
  if (!existsSync(path)) throw new Error(`There is no database at ${resolve(path)}. ${ADVICE}`);
  const { default: SqliteFile } = await import('better-sqlite3');
  let file: Sqlite.Database | undefined;
  try {
    file = new SqliteFile(path, { readonly: true });
    file.prepare(MARK).get();
    return file;
  } catch (cause) {
    file?.close();
    const reason = (cause as Error).message;
    throw new Error(
      `${resolve(path)} cannot be read as this server's database (${reason}). ${ADVICE}`,
      {
        cause,
      },
    );
  }
}

async function requireOnPostgres(connectionString: string): Promise<void> {
  const { default: pg } = await import('pg');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5 * SECOND });
  try {
    await client.connect();
    await client.query(MARK);
  } catch (cause) {
    if (!(cause instanceof pg.DatabaseError) || cause.code !== NO_SUCH_TABLE) throw cause;
    throw new Error(`No server has used that PostgreSQL database. ${ADVICE}`, { cause });
  } finally {
    await client.end();
  }
}

/** Opening a database creates what is missing, so a mistyped address has to be caught before. */
export async function requireExisting(databaseUrl: string): Promise<void> {
  if (isPostgres(databaseUrl)) await requireOnPostgres(databaseUrl);
  else (await openReadOnly(databaseUrl)).close();
}

/** Copies one moment of a SQLite database into an empty file. It holds no writer up. */
export async function copySqlite(path: string, emptyFile: string): Promise<void> {
  const file = await openReadOnly(path);
  try {
    file.prepare('vacuum into ?').run(emptyFile);
  } finally {
    file.close();
  }
}
