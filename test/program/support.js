import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createLog, SystemClock } from '@family-sos/backend';
import { Database } from '../../backend/src/1-base/database/database.js';

export const ALL_OFF = { CHANNELS_OFF: 'email,text,call' };
export const IMEI = '990012345000019';
export const RELAY_SECRET = 'a-secret-that-signs-what-the-relay-gets';

/** An HTTP server on loopback. Each of `requests` is `{url, body, response}`. */
export async function startStub(answer = () => {}) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = { url: incoming.url, body: await text(incoming), response };
    requests.push(request);
    answer(request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Queries a served world's database from outside. */
export async function openDatabase(world) {
  const databaseUrl = world.program.settings.DATABASE_URL;
  const options = { databaseUrl, clock: new SystemClock(), log: createLog('silent') };
  const database = await Database.open({ ...options, mode: 'production' }, 'operator');
  onTestFinished(() => database.close());
  return database.sql;
}
