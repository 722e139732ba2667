import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Caller } from '../support/http.js';
import { freshDatabase, onPostgres, ROOT, startWorld } from '../support/index.js';
import { runSql } from '../support/postgres-cluster.js';

const FIXTURES = join(ROOT, 'test/fixtures');
const ENGINE = onPostgres ? 'postgres' : 'sqlite';
const RELEASES = readdirSync(FIXTURES, { withFileTypes: true }).filter(item => item.isDirectory());

/** Starts a server on a saved database. `moreSql(facts)` adds to it first, in its own format. */
async function reopen(release, moreSql = () => '') {
  const unpack = name => gunzipSync(readFileSync(join(FIXTURES, release, name)));
  const facts = JSON.parse(unpack(`${ENGINE}.json.gz`));
  const databaseUrl = await freshDatabase({ durable: true });
  if (onPostgres) {
    await runSql(databaseUrl, unpack('postgres.gz').toString());
    await runSql(databaseUrl, moreSql(facts));
  } else {
    writeFileSync(databaseUrl, unpack('sqlite.gz'));
    new Sqlite(databaseUrl).exec(moreSql(facts)).close();
  }
  // Back then, its positions and its invite had not expired.
  vi.useFakeTimers({ toFake: ['Date'], now: facts.savedAt, shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());

  const world = await startWorld({ databaseUrl });
  const owner = new Caller(() => `${world.url}/api`, { authorization: `Bearer ${facts.token}` });
  return { ...facts, world, owner };
}

test("format 7's backup texts and failed steps go out, each once", async () => {
  const [ANNA, RUTH] = ['+447700900801', '+447700900802'];
  let alertId;
  const { world, owner } = await reopen('format-7', ({ answers, watchId }) => {
    const open = answers[`watches/${watchId}/alerts`].find(({ state }) => state === 'open');
    const at = Date.parse(open.startedAt);
    alertId = open.id;
    const userId = answers.me.id;
    const payload = JSON.stringify({ watchId, alertId, since: at, textId: 'text' });
    const failedStep = (kind, number) =>
      `('step${number}', '${alertId}', ${number}, 1, 'ruth', 'Ruth', '${RUTH}', '${kind}',
        'failed', 'channel_error', ${at}, ${kind === 'call' ? at : null})`;
    return `
      update users set phone = '${ANNA}' where id = '${userId}';
      update alerts set state = 'escalating', "escalatesAt" = null, round = 1, "callsEndedAt" = ${at}
        where id = '${alertId}';
      delete from jobs where scope = '${alertId}/response';
      insert into "escalationSteps" values ${['sms', 'call', 'sms', 'call'].map(failedStep)};
      insert into "backupTexts"
        values ('text', '${alertId}', '${userId}', 'failed', 'channel_error', ${at});
      insert into jobs (id, kind, lane, scope, payload, "dueAt", tries)
        values ('job', 'send-backup-text', 'sms', 'text/text', '${payload}', ${at}, 3);`;
  });
  await world.expectTexts([ANNA, RUTH], 'Małgorzata 王 pressed SOS');
  await (await world.expectCall(RUTH)).busy();
  await world.skip({ minutes: 6 });
  expect((await owner.get(`alerts/${alertId}`)).timeline).toContainEqual(
    expect.objectContaining({ text: 'Text to Anna', detail: 'sent' }),
  );
});

test.for(RELEASES.map(({ name }) => name))(
  'a database saved in %s opens whole, and its unfinished work goes on',
  async release => {
    const { world, owner, imei, watchId, invite, answers } = await reopen(release);

    for (const [path, answer] of Object.entries(answers)) {
      expect({ [path]: await owner.get(path) }).toMatchObject({ [path]: answer });
    }

    const newcomer = await world.signIn('Cleo');
    expect(await newcomer.post('invites/redeem', { code: invite })).toMatchObject({ id: watchId });

    const contacts = answers[`watches/${watchId}/contacts`];
    await world.skip(121);
    await world.expectTexts(contacts, 'Małgorzata 王');
    await world.expectCall(contacts[0]);
    if (answers.me.phoneVerified) {
      world.allowTextsAndCalls();
      expect((await world.outbox()).calls.map(({ to }) => to)).toContain(answers.me.phone);
    }

    await world.pretendWatch(imei, { connection: 'connected' });
    await expect
      .poll(() => owner.get(`watches/${watchId}/fall-sensitivity`))
      .toMatchObject({ confirmed: 'high', status: 'confirmed' });
  },
);

test("format 7's alerts get the kind and time of each alarm from their timelines", async () => {
  let saved;
  const { owner } = await reopen('format-7', ({ answers, watchId }) => {
    saved = answers[`watches/${watchId}/alerts`].find(({ state }) => state === 'open');
    return `insert into "timelineLines" ("alertId", number, at, kind, tone, text) values ('${saved.id}',
      2, ${Date.parse(saved.startedAt) + 5}, 'alarm', 'bad', 'Another alarm: Hoa may have fallen')`;
  });
  const fallAt = new Date(Date.parse(saved.startedAt) + 5).toISOString();
  expect((await owner.get(`alerts/${saved.id}`)).alarms).toEqual([
    { type: 'fall', raisedAt: fallAt, heardAt: fallAt },
    { type: 'sos', raisedAt: saved.raisedAt, heardAt: saved.startedAt },
  ]);
});

test('a person who was saved with thousands of phones keeps the 20 used last', async () => {
  const { world } = await reopen(
    'format-7',
    ({ answers, savedAt }) => `
      with recursive counted(n) as (select 1 union all select n + 1 from counted where n < 3641)
      insert into sessions (id, "userId", "tokenHash", "lastUsedAt")
        select 'extra-' || n, '${answers.me.id}', 'hash-' || n, ${savedAt} + n from counted;
      insert into devices (id, "sessionId", "userId", "pushToken", platform)
        select id, id, "userId", id, 'ios' from sessions where id like 'extra-%';`,
  );
  const devices = await world.backend.database.sql.selectFrom('devices').select('id').execute();
  expect(devices.flatMap(({ id }) => (id.startsWith('extra-') ? id : [])).sort()).toEqual(
    Array.from({ length: 20 }, (_, index) => `extra-${3622 + index}`),
  );
});
