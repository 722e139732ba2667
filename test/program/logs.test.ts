import Sqlite from 'better-sqlite3';
import { createTransport } from 'nodemailer';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../support/inbox.js';
import { onPostgres, startServedWorld, until } from '../support/index.js';
import { keptLog } from '../support/logs.js';
import { openDatabase, RELAY_SECRET, startStub } from './support.js';

/** Stack frames and times are left out, since their digits could match a code by chance. */
const wordsOf = (log: string) =>
  log
    .trim()
    .split('\n')
    .map(line =>
      JSON.parse(line, (key, value) => (['at', 'time', 'pid'].includes(key) ? 0 : value)),
    )
    .map(entry => JSON.stringify(entry).replace(/[\da-f]{8}-[\da-f-]{27}/g, 'id'))
    .join('\n');

test('the most verbose log of an SOS on which every outsider fails holds nothing private', async () => {
  // It quotes all that it was sent, as real servers do.
  const outsider = await startStub(({ url, body, response }) =>
    response.writeHead(url.startsWith('/places') ? 200 : 500).end(decodeURIComponent(url) + body),
  );
  const world = await startServedWorld({
    LOG_LEVEL: 'debug',
    CHANNELS_OFF: 'call',
    KANNEL_URL: `${outsider.url}/sendsms?username=sos&password=hunter2`,
    TEXT_FROM: '+447700900999',
    RECEIPTS_URL: outsider.url,
    MAP_LINK: 'https://maps.example/{lat},{lng}',
    PUSH_RELAY_URL: `${outsider.url}/relay?key=hunter2`,
    PUSH_RELAY_SECRET: RELAY_SECRET,
    LOCATOR_URL: `${outsider.url}/places?key=hunter2`,
    GEOCODER_URL: `${outsider.url}/places?key=hunter2`,
  });
  const sql = await openDatabase(world);
  const logged = (words: string) => until(() => world.server.output().includes(words), words);
  const { anna, ben, watch, watchId, pairingCode } = await world.family();
  const invite = await anna.post(`watches/${watchId}/invites`);
  await ben.patch('me', { phone: '+447700900555' });
  await watch.sos({ lat: 51.14648, lng: 0.87376 });
  await sql
    .updateTable('jobs')
    .set({ dueAt: Date.now() })
    .where('lane', '=', 'deadlines')
    .execute();
  await logged('The push relay answered 500');
  await logged('Kannel did not take the text');
  await until(() => outsider.requests.some(({ url }) => url.startsWith('/places')));

  world.inbox.refusal = 'No mailbox for anna@example.com';
  await world.stranger.request('POST', 'sign-in/codes', { email: anna.email });
  await world.stranger.request('POST', 'sign-in/sessions', `{"code": ${invite.code}`);
  // PostgreSQL's error quotes the row that broke the index.
  await sql.schema.createIndex('oneEach').unique().on('users').column('phone').execute();
  expect((await anna.request('PATCH', 'me', { phone: '+447700900555' })).status).toBe(500);
  await world.server.stop();

  const log = wordsOf(world.server.output());
  expect(log).toContain('A sign-in email was not sent');
  expect(log).toContain(onPostgres ? '23505' : 'SQLITE_CONSTRAINT_UNIQUE');
  const secrets = [
    ...[anna, ben].flatMap(({ token, pushToken, email }) => [token, pushToken, email]),
    ...world.inbox.emails.map(({ text }) => text.match(/\d{6}/)[0]),
    ...[pairingCode, invite.code, RELAY_SECRET, 'hunter2'],
    ...['7700900', '51.14', '0.87', 'Margaret'],
  ];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

test("other libraries' errors are logged without what they quote", async () => {
  const PRIVATE = 'Margaret 12 Mill Lane';
  const inbox = Object.assign(await startInbox(), { refusal: PRIVATE });
  onTestFinished(inbox.close);
  const stub = await startStub(({ response }) => response.end(PRIVATE));
  const faults = [
    () => createTransport(inbox.url).sendMail({ to: 'margaret@example.com', text: '' }),
    () => new Sqlite(':memory:').prepare(`select [${PRIVATE}]`),
    () => fetch(stub.url).then(response => response.json()),
    () => fetch(stub.url.replace('//', '//margaret:Mill@')),
    () => fetch(stub.url, { headers: { authorization: `${PRIVATE}\n    at Mill Lane` } }),
    () =>
      Promise.reject(
        Object.assign(new pg.DatabaseError(PRIVATE), { code: '22P02', detail: PRIVATE }),
      ),
    () => Promise.reject(new Error('To +44 7700 900123 at 51.14, 0.87 with K7MQ2XWD')),
    () => Promise.reject(new Error('Wrapped', { cause: PRIVATE })),
  ];
  const { log, lines: kept } = keptLog();
  for (const fault of faults) {
    await (async () => fault())().catch(err => log.error({ err }, 'Failed'));
  }

  const lines = kept.join('');
  expect(lines.match(/Failed/g)).toHaveLength(faults.length);
  expect(lines).not.toMatch(/margaret|Mill|7700 900|51\.14|0\.87|K7MQ2XWD/i);
  for (const code of ['EENVELOPE', '451', 'SQLITE_ERROR', '22P02']) expect(lines).toContain(code);
});
