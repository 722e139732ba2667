import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Caller } from '../support/http.js';
import { freshDatabase, onPostgres, ROOT, startWorld } from '../support/index.js';
import { runSql } from '../support/postgres-cluster.js';

const FIXTURES = join(ROOT, 'test/fixtures');
const ENGINE = onPostgres ? 'postgres' : 'sqlite';
const RELEASES = readdirSync(FIXTURES, { withFileTypes: true }).filter(item => item.isDirectory());

test.for(RELEASES.map(({ name }) => name))(
  'a database saved in %s opens whole, and its unfinished work goes on',
  async release => {
    const unpack = name => gunzipSync(readFileSync(join(FIXTURES, release, name)));
    const { savedAt, token, imei, watchId, invite, answers } = JSON.parse(
      unpack(`${ENGINE}.json.gz`),
    );
    const databaseUrl = await freshDatabase({ durable: true });
    if (onPostgres) await runSql(databaseUrl, unpack('postgres.gz').toString());
    else writeFileSync(databaseUrl, unpack('sqlite.gz'));
    // Back then, its positions and its invite had not expired.
    vi.useFakeTimers({ toFake: ['Date'], now: savedAt, shouldAdvanceTime: true });
    onTestFinished(() => vi.useRealTimers());

    const world = await startWorld({ databaseUrl });
    const owner = new Caller(() => `${world.url}/api`, { authorization: `Bearer ${token}` });

    for (const [path, answer] of Object.entries(answers)) {
      expect({ [path]: await owner.get(path) }).toMatchObject({ [path]: answer });
    }

    const newcomer = await world.signIn('Cleo');
    expect(await newcomer.post('invites/redeem', { code: invite })).toMatchObject({ id: watchId });

    const contacts = answers[`watches/${watchId}/contacts`];
    await world.skip(121);
    await world.expectTexts(contacts, 'Małgorzata 王');
    await world.expectCall(contacts[0]);

    await world.pretendWatch(imei, { connection: 'connected' });
    await expect
      .poll(() => owner.get(`watches/${watchId}/fall-sensitivity`))
      .toMatchObject({ confirmed: 'high', status: 'confirmed' });
  },
);
