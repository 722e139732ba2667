import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createLog, SystemClock } from '@family-sos/backend';
import { Database } from '../../backend/src/1-base/database/database.js';
import { PreparedQuery } from '../../backend/src/1-base/database/prepared-query.js';
import { PushReceipts } from '../../backend/src/3-people/notifications/push-receipts.service.js';
import { freshDatabase, onPostgres } from '../support/index.js';

async function openDatabase() {
  const databaseUrl = await freshDatabase({ durable: true });
  const options = { databaseUrl, mode: 'demo', clock: new SystemClock(), log: createLog('silent') };
  const database = await Database.open(options, 'operator');
  onTestFinished(() => database.close());
  const stored = async () => {
    const rows = await database.sql.selectFrom('notes').selectAll().execute();
    return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
  };
  return { database, stored };
}

const ALARM = { alarmOf: 'a watch' };

const addNotes = ({ sql }, notes) => sql.insertInto('notes').values(notes).returning('key');

test('of simultaneous transactions, one that fails leaves nothing and costs the others nothing', async () => {
  const { database, stored } = await openDatabase();
  const topic = { name: 'noted' };
  const signalled = [];
  database.signals.on(topic, 'the test', key => signalled.push(key));

  const outcomes = await Promise.allSettled(
    ['a', 'refused', 'b', 'mode', 'c'].map(key =>
      database.transaction(async tx => {
        tx.signal(topic, key);
        await addNotes(tx, { key: `before ${key}`, value: '' }).execute();
        if (key === 'refused') throw new Error('Refused');
        await addNotes(tx, { key, value: '' }).execute();
        return key;
      }),
    ),
  );

  expect(outcomes.map(({ value }) => value)).toEqual(['a', undefined, 'b', undefined, 'c']);
  expect(signalled.sort()).toEqual(['a', 'b', 'c']);
  expect(Object.keys(await stored()).sort()).toEqual([
    'a',
    'b',
    'before a',
    'before b',
    'before c',
    'c',
    'mode',
  ]);
});

test.skipIf(onPostgres)(
  'when a shared commit fails, nobody is told that it succeeded',
  async () => {
    const { database, stored } = await openDatabase();
    const { rows } = await database.sql.executeQuery({ sql: 'pragma page_count', parameters: [] });
    const limit = `pragma max_page_count = ${rows[0].page_count + 2}`;
    await database.sql.executeQuery({ sql: limit, parameters: [] });

    const notes = { a: '', big: 'x'.repeat(1e6), b: '' };
    const outcomes = await Promise.allSettled(
      Object.entries(notes).map(([key, value]) =>
        database.transaction(async tx => (await addNotes(tx, { key, value }).execute())[0].key),
      ),
    );

    expect(outcomes[1].reason.code).toBe('SQLITE_FULL');
    const told = outcomes.flatMap(({ value }) => value ?? []);
    expect(Object.keys(await stored()).sort()).toEqual([...told, 'mode']);
  },
);

test.runIf(onPostgres)('routine work that is stuck leaves a connection for an alarm', async () => {
  const { database, stored } = await openDatabase();
  let release;
  const stuck = new Promise(resolve => (release = resolve));
  const routine = Array.from({ length: 100 }, () => database.transaction(() => stuck));

  await database.transaction(tx => addNotes(tx, { key: 'sos', value: '' }).execute(), ALARM);
  const meanwhile = await stored();
  release('done');

  expect(meanwhile).toEqual({ mode: 'demo', sos: '' });
  expect(await Promise.all(routine)).toEqual(Array(100).fill('done'));
});

test.runIf(onPostgres)('routine work that gets no turn is refused, and never runs', async () => {
  const { database, stored } = await openDatabase();
  let release;
  const stuck = new Promise(resolve => (release = resolve));
  const ahead = Promise.allSettled(
    Array.from({ length: 20 }, () => database.transaction(() => stuck)),
  );

  const late = database.transaction(tx => addNotes(tx, { key: 'late', value: '' }).execute());
  await expect(late).rejects.toThrow('timeout');
  release();
  await ahead;
  await database.transaction(tx => addNotes(tx, { key: 'next', value: '' }).execute());

  expect(await stored()).toEqual({ mode: 'demo', next: '' });
});

test.skipIf(onPostgres)('an alarm goes ahead of routine work that is waiting', async () => {
  const { database } = await openDatabase();
  const order = [];

  await Promise.all(
    ['routine', 'routine', 'alarm'].map(urgency =>
      database.transaction(
        async () => void order.push(urgency),
        urgency === 'alarm' ? ALARM : urgency,
      ),
    ),
  );

  expect(order).toEqual(['alarm', 'routine', 'routine']);
});

test('alarms that never stop do not shut out other work', async () => {
  const { database } = await openDatabase();
  let isServed = false;
  const flood = async () => {
    for (let sent = 0; sent < 1000 && !isServed; sent++) {
      await database.transaction(async () => {}, ALARM);
    }
    return isServed;
  };

  const flooding = flood();
  await database.transaction(async () => (isServed = true));

  expect(await flooding).toBe(true);
});

test.runIf(onPostgres)(
  'a long backlog of alarms refuses none, and lets other work in',
  async () => {
    const { database, stored } = await openDatabase();
    let served = 0;
    // Six seconds of work for the pool, which gives up on a caller after five.
    const alarms = Promise.allSettled(
      Array.from({ length: 1000 }, () =>
        database.transaction(() => sleep(120), ALARM).then(() => served++),
      ),
    );

    await stored();
    const servedFirst = await database.transaction(async () => served);
    await alarms;

    expect(servedFirst).toBeLessThan(500);
    expect(served).toBe(1000);
  },
);

test('in a flood of alarms, one that fails costs the others nothing, and each is signalled once', async () => {
  const { database, stored } = await openDatabase();
  const topic = { name: 'noted' };
  const signalled = [];
  database.signals.on(topic, 'the test', key => signalled.push(key));
  const keys = Array.from({ length: 150 }, (_, index) => `watch ${index}`);
  const [refused, partFails] = [keys[30], keys[70]];

  const outcomes = await Promise.allSettled(
    keys.map(key =>
      database.transaction(
        async tx => {
          tx.signal(topic, key);
          await addNotes(tx, { key, value: '' }).execute();
          if (key === partFails)
            await tx.optional(() => addNotes(tx, { key, value: '' }).execute());
          if (key === refused) throw new Error('Refused');
          return key;
        },
        { alarmOf: key },
      ),
    ),
  );

  const kept = keys.filter(key => key !== refused);
  expect(outcomes.flatMap(({ value }) => value ?? [])).toEqual(kept);
  expect(signalled.sort()).toEqual(kept.toSorted());
  expect(Object.keys(await stored()).sort()).toEqual([...kept, 'mode'].sort());
});

test('in a flood, two alarms of one watch still take turns at its lock', async () => {
  const { database, stored } = await openDatabase();
  const keys = ['a', 'b', 'c'];
  await addNotes(
    database,
    keys.map(key => ({ key, value: '0' })),
  ).execute();
  const count = key => async tx => {
    const note = tx.sql.selectFrom('notes').select('value').where('key', '=', key);
    const { value } = await tx.lock(note).executeTakeFirstOrThrow();
    await tx.sql
      .updateTable('notes')
      .set({ value: `${+value + 1}` })
      .where('key', '=', key)
      .execute();
  };

  await Promise.all(
    Array.from({ length: 60 }, (_, index) => keys[index % 3]).map(key =>
      database.transaction(count(key), { alarmOf: key }),
    ),
  );

  expect(await stored()).toMatchObject({ a: '20', b: '20', c: '20' });
});

test('other work does not wait for a flood of push receipts', async () => {
  const { database } = await openDatabase();
  const pushes = new PushReceipts(database, { forget() {} });
  let recorded = 0;
  const receipts = Array.from({ length: 1000 }, () =>
    pushes.confirmPush({ id: 'a push', sessionId: 'a phone' }).then(() => recorded++),
  );
  await Promise.race(receipts);

  const recordedFirst = await database.transaction(async () => recorded);
  await Promise.all(receipts);

  expect(recordedFirst).toBeLessThan(500);
});

test('a query that is built once takes new values, in any number and order', async () => {
  const { database, stored } = await openDatabase();
  const add = PreparedQuery.insert('notes');

  await database.transaction(async tx => {
    await tx.run(add, { rows: [{ key: 'a', value: '1' }] });
    await tx.run(add, { rows: [{ key: 'b', value: "2'); --" }] });
    await tx.run(add, { rows: [{ value: '3', key: 'c' }] });
    await tx.run(add, {
      rows: [
        { key: 'd', value: '4' },
        { value: '5', key: 'e' },
      ],
    });
  });

  expect(await stored()).toEqual({ a: '1', b: "2'); --", c: '3', d: '4', e: '5', mode: 'demo' });
});
