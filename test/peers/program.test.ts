import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { scratchFolder, startServedWorld, until } from '../support/index.js';
import { Program } from '../support/program.js';
import { Callee, CALLER } from './support/callee.js';
import { discardReceipts, startKannel } from './support/kannel.js';
import { leftoversIn } from './support/leftovers.js';
import { likeness, listenFor } from './support/speech.js';
import { linesOf } from './support/worlds.js';

const to = '+447700900001';

describe('family-sos test text', () => {
  async function run(kannel) {
    const RECEIPTS_URL = await discardReceipts();
    const program = new Program({ KANNEL_URL: kannel.url, TEXT_FROM: CALLER, RECEIPTS_URL });
    return program.run('test', 'text', '+44 7700 900001');
  }

  test('sends several parts, names the last word, and waits for the delivery', async () => {
    const kannel = await startKannel();
    const running = run(kannel);
    const { text, parts, report } = await kannel.carrier.textTo(to);
    report('DELIVRD');
    const { code, stdout } = await running;
    expect([code, parts, text]).toEqual([0, 3, expect.stringContaining('There is no emergency')]);
    expect(stdout).toContain(`last word is "${text.split(' ').at(-1)}"`);
    expect(stdout).toContain('was delivered');
  });

  test('fails when the carrier refuses the text', async () => {
    const kannel = await startKannel();
    kannel.carrier.barred.add(to);
    const { code, output } = await run(kannel);
    expect([code, output]).toEqual([1, expect.stringContaining('carrier refused')]);
  });

  test('fails when the text is only queued', async () => {
    const { code, output } = await run(await startKannel({ isLinkUp: false }));
    expect([code, output]).toEqual([1, expect.stringContaining('only queued')]);
  });
});

describe('family-sos test call', () => {
  async function start(mode) {
    const [callee, TMPDIR] = [await Callee.start({ [to]: mode }), await scratchFolder()];
    const caller = new Program({ SIP_ACCOUNT: callee.account, TMPDIR }).start('test', 'call', to);
    onTestFinished(() => caller.kill());
    return { callee, caller, leftovers: () => leftoversIn(TMPDIR) };
  }

  test('speaks, and succeeds when 1 is pressed', async () => {
    const { callee, caller, leftovers } = await start('auto');
    const words = 'This is a test from Family SOS Alert.';
    expect(likeness(await listenFor(callee, words), words)).toBeGreaterThan(0.9);
    callee.act(to, 'sndcode', '1');
    expect((await caller.ended).code).toBe(0);
    await expect.poll(leftovers).toEqual([]);
  });

  test('leaves no process or folder when it is killed while it prepares the call', async () => {
    const { caller, leftovers } = await start('manual');
    await until(() => leftovers().some(name => name.startsWith('family-sos-call')));
    await caller.kill();
    await expect.poll(leftovers).toEqual([]);
  });
});

describe('family-sos serve', () => {
  test.each([
    ['SIGKILL', 'rings', 'manual', 'CALL_INCOMING'],
    ['SIGKILL', 'is speaking', 'auto', 'CALL_ESTABLISHED'],
    ['SIGTERM', 'is speaking', 'auto', 'CALL_ESTABLISHED'],
  ])('ended by %s while a call %s leaves nothing behind', async (signal, _, mode, event) => {
    const next = '+447700900002';
    const callee = await Callee.start({ [to]: mode, [next]: 'manual' });
    const [TMPDIR, DATABASE_URL] = [await scratchFolder(), join(await scratchFolder(), 'sos')];
    const settings = { CHANNELS_OFF: 'text', SIP_ACCOUNT: callee.account, TMPDIR, DATABASE_URL };
    const world = await startServedWorld(settings);
    const family = await world.family({ people: ['Anna'], contacts: 0 });
    for (const [name, phone] of Object.entries({ Ruth: to, David: next })) {
      await family.anna.post(`watches/${family.watchId}/contacts`, { name, phone });
    }
    await family.watch.sos();
    // Spares the test two minutes of real time.
    new Sqlite(DATABASE_URL).exec("UPDATE jobs SET dueAt = 0 WHERE kind = 'escalate'").close();
    await callee.when(event, to);

    await (signal === 'SIGKILL' ? world.server.kill() : world.server.stop());
    await callee.when('CALL_CLOSED', to);
    await expect.poll(() => leftoversIn(TMPDIR)).toEqual([]);

    await world.restart();
    await callee.when('CALL_INCOMING', next);
    expect(await linesOf(family, 'call')).toEqual([
      'Call to Ruth: failed: cut short by a server restart',
      'Call to David: ringing',
    ]);
    await world.close();
    await expect.poll(() => leftoversIn(TMPDIR)).toEqual([]);
  });
});
