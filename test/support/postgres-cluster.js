import { execFileSync, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { freePort } from './ports.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const STOP_SIGNALS = { fast: 'SIGINT', crash: 'SIGQUIT' };

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.sort((a, b) => b - a).map(version => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  const found = folders.find(folder => existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('PostgreSQL is not installed: initdb is not on the PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function ordinaryUser() {
  if (process.getuid() !== 0) return {};
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function runSql(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** Makes an empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await runSql(serverUrl, `CREATE DATABASE ${name}`);
  return { name, url: Object.assign(new URL(serverUrl), { pathname: name }).href };
}

/** A throwaway cluster on a free loopback port, from the PostgreSQL programs on this machine. */
export async function startPostgres({ fsync = true } = {}) {
  const programs = findPrograms();
  const [port, password, user] = [await freePort(), randomUUID(), ordinaryUser()];
  const cwd = mkdtempSync(join(tmpdir(), 'family-sos-postgres-'));
  writeFileSync(join(cwd, 'password'), password, { mode: 0o600 });
  if (user.uid)
    for (const path of [cwd, join(cwd, 'password')]) chownSync(path, user.uid, user.gid);
  const access = '-U postgres -A scram-sha-256 --pwfile=password';
  const layout = `-D data ${access} -E UTF8 --no-locale --no-sync`.split(' ');
  execFileSync(join(programs, 'initdb'), layout, { cwd, ...user });

  const settings = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync,
  }).map(([name, value]) => `--${name}=${value}`);
  let server;
  let exited;
  const abandon = () => server.kill(STOP_SIGNALS.crash);

  const cluster = {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,

    /** Resolves when it accepts connections. The data and the port outlast a `stop`. */
    async start() {
      const options = { cwd, ...user, stdio: ['ignore', 'ignore', 'pipe'] };
      server = spawn(join(programs, 'postgres'), ['-D', 'data', ...settings], options);
      exited = once(server, 'close');
      let log = '';
      await new Promise((resolve, reject) => {
        server.stderr.on('data', data => {
          log = log.slice(-2000) + data;
          if (log.includes('ready to accept connections')) resolve();
        });
        exited.then(() => reject(new Error(`PostgreSQL ended:\n${log}`)), reject);
      });
    },

    /** After `crash`, the next start has to recover from the write-ahead log. */
    async stop(how = 'fast') {
      server.kill(STOP_SIGNALS[how]);
      await exited;
    },

    async close() {
      process.off('exit', abandon);
      await cluster.stop('crash');
      rmSync(cwd, { recursive: true, force: true });
    },
  };
  process.on('exit', abandon);
  await cluster.start();
  return cluster;
}
