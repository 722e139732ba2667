import { describe, expect, test } from 'vitest';
import { startSkipping } from '../peers/support/worlds.js';
import { send, startKillableWorld, startWorld, until } from '../support/index.js';

const BEN = '+447700900802';
const CARA = '+447700900803';

/** Ben and Cara have saved numbers, and Anna has not. */
async function familyIn(world, options) {
  const made = await world.family({ people: ['Anna', 'Ben', 'Cara'], contacts: 0, ...options });
  await made.ben.patch('me', { phone: BEN });
  await made.cara.patch('me', { phone: CARA });
  const lines = async () =>
    (await made.latestAlert()).timeline
      .filter(({ text }) => text.startsWith('Backup text'))
      .map(({ text, detail }) => `${text.split(' ').at(-1)}: ${detail}`);
  return {
    world,
    ...made,
    lines,
    shows: (...wanted) => expect.poll(lines, { timeout: 15_000 }).toEqual(wanted),
    act: async (person, action) => person.post(`alerts/${(await made.latestAlert()).id}/${action}`),
  };
}

const family = async options => familyIn(await startWorld(), options);

test('after 30 s, a member whose phones have not confirmed gets one short text with no location', async () => {
  const { world, cara, watch, phoneNumber, act, shows, latestAlert } = await family();
  const secondPhone = await world.signIn('Cara');
  await watch.sos();
  await act(secondPhone, 'receipt');
  await world.skip(20);
  await world.expectQuiet();
  await world.skip(10);

  const { text } = await world.expectText(BEN);
  expect(text.replace(/\d\d:\d\d/, '09:41')).toBe(
    `Margaret pressed SOS at 09:41. Open Family SOS to respond, or call the watch: ${phoneNumber}`,
  );
  await watch.sos();
  await world.skip({ minutes: 12 });
  await shows('Ben: sent');
  expect(JSON.stringify(await cara.get(`alerts/${(await latestAlert()).id}`))).not.toContain(BEN);
});

test('a member with no phone at all is texted, about a fall too', async () => {
  const { world, ben, watch, lines } = await family({ watch: 'raw' });
  await ben.delete('sign-in/sessions/current');
  await watch.fall();
  await world.skip(30);
  await world.expectTexts([BEN, CARA], 'Margaret may have fallen');
  expect(await lines()).toEqual(['Ben: sent', 'Cara: sent']);
});

test('a low battery texts nobody, even when it is handed back', async () => {
  const { world, anna, watch, act, lines, latestAlert } = await family();
  await watch.set({ batteryPct: 15 });
  await until(() => latestAlert('low_battery'));
  await act(anna, 'claim');
  await act(anna, 'release');
  await world.skip(60);
  expect(await lines()).toEqual([]);
});

test('an alert that opens again gets its own 30 s, whatever was confirmed before', async () => {
  const { world, anna, ben, cara, watch, act, lines } = await family();
  await watch.sos();
  await act(ben, 'receipt');
  await act(anna, 'claim');
  await world.skip(60);
  await world.expectQuiet();

  await act(anna, 'release');
  await act(cara, 'receipt');
  await world.skip(30);
  await world.expectText(BEN, 'Margaret pressed SOS');
  expect(await lines()).toEqual(['Ben: sent']);
});

describe('a text that has not gone out', () => {
  async function stuck(mode) {
    const made = await family();
    await made.world.fault('sms', mode, 8000);
    await made.watch.sos();
    await made.world.skip(30);
    const mend = async () => {
      await made.world.fault('sms', 'none');
      await made.world.skip(60);
    };
    return { ...made, mend };
  }
  const FAILED = 'failed: the server could not get it out';

  test('shows as failed, and is tried again at the number saved by then', async () => {
    const { world, ben, shows, mend } = await stuck('fail');
    await world.skip(200);
    await shows(`Ben: ${FAILED}`, `Cara: ${FAILED}`);
    await ben.patch('me', { phone: '+447700900804' });
    await mend();
    await world.expectTexts(['+447700900804', CARA]);
    await shows('Ben: sent', 'Cara: sent');
  });

  test('is dropped once a phone confirms, or the number is taken away', async () => {
    const { ben, cara, act, shows, mend } = await stuck('fail');
    await act(ben, 'receipt');
    await cara.patch('me', { phone: null });
    await mend();
    await shows('Ben: stopped', 'Cara: stopped');
  });

  describe.each([
    ['fail', FAILED],
    ['delay', 'stopped'],
  ])('with the channel set to %s', (mode, detail) => {
    test.each(['claim', 'resolve'])('is stopped by a %s', async action => {
      const { anna, act, shows, mend } = await stuck(mode);
      await act(anna, action);
      await mend();
      await shows(`Ben: ${detail}`, `Cara: ${detail}`);
    });

    test('is stopped by that member being removed', async () => {
      const { world, anna, ben, watchId, shows, mend } = await stuck(mode);
      await anna.delete(`watches/${watchId}/members/${ben.id}`);
      await mend();
      await world.expectText(CARA);
      await shows(`Ben: ${detail}`, 'Cara: sent');
    });
  });
});

test('the 30 s outlast a killed server', async () => {
  const { world, watch, lines } = await familyIn(await startKillableWorld());
  await watch.sos();
  await world.restart();
  await world.skip(30);
  await world.expectTexts([BEN, CARA], 'Margaret pressed SOS');
  expect(await lines()).toEqual(['Ben: sent', 'Cara: sent']);
});

describe('the timeline', () => {
  async function unconfirmedWith(sms) {
    const made = await familyIn(await startSkipping(() => ({ sms })), { watch: 'raw' });
    await made.watch.sos();
    await made.world.skip(30);
    return made;
  }

  test('says that the text failed when texts are turned off', async () => {
    const { anna, watchId, shows } = await unconfirmedWith(null);
    await shows(...['Ben', 'Cara'].map(name => `${name}: failed: turned off on this server`));
    expect(await anna.get(`watches/${watchId}/members`)).toMatchObject(
      Array(3).fill({ textable: false, wakeable: false }),
    );
  });

  test('follows each text by itself, from queued to delivered, while another hangs', async () => {
    let queued;
    const { world, shows } = await unconfirmedWith({
      send: async text => {
        if (text.to === BEN) await new Promise(() => {});
        queued = text;
        return 'queued';
      },
    });
    await shows('Ben: sending', 'Cara: queued, not sent yet');
    const [DELIVERED, ACCEPTED] = [1, 8];
    for (const status of [DELIVERED, ACCEPTED]) {
      await send('GET', `${world.url}/api/text-receipts/${queued.id}?status=${status}`);
    }
    await world.skip(10);
    await shows('Ben: failed: the server could not get it out', 'Cara: delivered');
  });
});
