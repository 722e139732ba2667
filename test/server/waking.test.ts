import { describe, expect, test } from 'vitest';
import { startSkipping } from '../peers/support/worlds.js';
import { send, startKillableWorld, startWorld, until } from '../support/index.js';
import { breakTable } from '../support/tables.js';

const FAILED = 'failed: the server could not get it out';
const LOCATION = /51\.146|Mill Lane|https?:/;

/** Ben and Cara have numbers, verified unless told otherwise, and Anna has none. */
async function familyIn(world, { verified = true, ...options } = {}) {
  const made = await world.family({ people: ['Anna', 'Ben', 'Cara'], contacts: 0, ...options });
  for (const person of [made.ben, made.cara]) {
    if (verified) await world.verifyNumber(person);
    else await person.patch('me', { phone: (person.phone = world.fictionalNumber()) });
  }
  /** By name, since the members are reached side by side. Each one's are oldest first. */
  const lines = async (...kinds) =>
    (await made.latestAlert()).timeline
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ text, detail }) => `${text.replace(/^\w+ to /, '')}: ${detail}`)
      .reverse()
      .sort((a, b) => a.split(':')[0].localeCompare(b.split(':')[0]));
  return {
    world,
    ...made,
    lines,
    shows: (...wanted) => expect.poll(() => lines('sms'), { timeout: 15_000 }).toEqual(wanted),
    act: async (person, action) => person.post(`alerts/${(await made.latestAlert()).id}/${action}`),
    emailsTo: async ({ email }) =>
      (await world.outbox()).emails.filter(mail => mail.to === email && /Margaret/.test(mail.text)),
  };
}

const family = async options => familyIn(await startWorld(), options);

async function bothRinging(options) {
  const made = await family(options);
  const { world, ben, cara } = made;
  await made.watch.sos();
  await world.skip(3);
  await world.expectTexts([ben, cara]);
  return { ...made, bens: await world.expectCall(ben), caras: await world.expectCall(cara) };
}

test('members are texted and called at 3 s, at 45 s and at each reminder for an hour', async () => {
  const { world, anna, ben, cara, watch, watchId, phoneNumber, act, ...more } = await family();
  await anna.patch(`watches/${watchId}`, { homeAddress: '3 Mill Lane' });
  const secondPhone = await world.signIn('Cara');
  await watch.sos();
  await act(secondPhone, 'receipt');
  await world.skip(3);

  const { text } = await world.expectText(ben);
  expect(text.replace(/\d\d:\d\d/, '09:41')).toBe(
    `Margaret pressed SOS at 09:41 (London time). Open Family SOS to respond, or call the watch: ${phoneNumber}`,
  );
  const first = await world.expectCall(ben);
  expect(first.speech).toMatch(/^Emergency\. Margaret pressed SOS\. Press 1 /);
  expect(await more.emailsTo(anna)).toMatchObject([{ subject: 'Margaret pressed SOS', text }]);
  expect((await more.latestAlert()).ringing).toEqual([{ name: 'Ben', role: 'member' }]);
  await world.skip(30);
  await world.expectQuiet();

  await world.skip(12);
  await world.expectText(cara, text);
  for (const person of [ben, cara]) await (await world.expectCall(person)).voicemail();
  expect(await more.lines('sms', 'email')).toEqual(['Anna: sent', 'Ben: sent', 'Cara: sent']);

  await world.skip({ minutes: 90 });
  for (let reminder = 0; reminder < 11; reminder++) {
    for (const person of [ben, cara]) await world.expectCall(person);
  }
  await world.expectQuiet();
  await watch.sos();
  await world.skip({ minutes: 5 });
  for (const person of [ben, cara]) await world.expectCall(person);

  const { texts, calls, emails } = await world.outbox();
  expect(JSON.stringify([texts, calls, emails])).not.toMatch(LOCATION);
  expect(await more.emailsTo(anna)).toHaveLength(1);
  expect(JSON.stringify(await more.latestAlert())).not.toContain(ben.phone);
});

describe('pressing 1', () => {
  test('claims the alert, hangs up on the others and texts the claimer the position', async () => {
    const { world, anna, ben, bens, caras, phoneNumber, ...more } = await bothRinging({
      contacts: 2,
    });
    expect((await bens.pressOne()).closingWords).toMatch(/You are on it/);
    expect(await caras.ended()).toBe('cancelled');
    await world.expectText(ben, 'Margaret pressed SOS', '51.14648, 0.87376', phoneNumber);
    for (const phone of [anna, ben]) await phone.expectPush({ title: 'Ben is on it' });
    await world.skip({ minutes: 10 });
    expect(await more.latestAlert()).toMatchObject({ state: 'claimed', claimedBy: ben.id });
    expect(await more.lines('call')).toEqual(['Ben: answered and pressed 1', 'Cara: stopped']);
  });

  test('by two members, as a third taps, gives one claimer, whom the losers hear named', async () => {
    const { world, anna, ben, cara, watch, watchId, act, latestAlert } = await family();
    world.allowTextsAndCalls();
    for (const tapsFirst of [true, false, false]) {
      await watch.sos();
      const { id } = await latestAlert();
      const textsBefore = (await world.outbox()).texts.length;
      await world.skip(3);
      const calls = [await world.expectCall(ben), await world.expectCall(cara)];
      const tap = () => anna.post(`alerts/${id}/claim`);
      let tapping, pressing;
      // While the watch is locked, no claim can hang up a call before its key is pressed.
      await world.backend.database.transaction(async ({ sql, lock }) => {
        await lock(sql.selectFrom('watches').select('id').where('id', '=', watchId)).execute();
        if (tapsFirst) tapping = tap();
        pressing = calls.map(call => call.pressOne());
        for (const call of calls) await call.ended();
        tapping ??= tap();
      });
      const [tapped, ...pressed] = await Promise.all([tapping, ...pressing]);
      const { claimerName, timeline } = await latestAlert();
      expect(tapped.claimerName).toBe(claimerName);
      expect(timeline.filter(({ kind }) => kind === 'claim')).toHaveLength(1);
      for (const [index, { name }] of [ben, cara].entries()) {
        const words = name === claimerName ? 'You are on it' : `${claimerName} is already on it`;
        expect(pressed[index].closingWords).toContain(words);
      }
      await world.settle();
      const located = (await world.outbox()).texts
        .slice(textsBefore)
        .filter(({ text }) => LOCATION.test(text));
      const winners = [ben, cara].filter(({ name }) => name === claimerName);
      expect(located.map(({ to }) => to)).toEqual(winners.map(({ phone }) => phone));
      await act(anna, 'resolve');
    }
  });

  test('is kept until it can be stored', async () => {
    const { world, ben, bens, latestAlert } = await bothRinging();
    const mend = await breakTable(world, 'timelineLines');
    const pressing = bens.pressOne();
    expect(await bens.closingWords()).toMatch(/not recorded yet/);
    await mend();
    await pressing;
    expect(await latestAlert()).toMatchObject({ claimedBy: ben.id });
    await world.expectText(ben, LOCATION);
  });

  test('brings the position by email when texts fail', async () => {
    const { world, ben, bens, emailsTo } = await bothRinging();
    await world.fault('sms', 'fail');
    await bens.pressOne();
    await world.settle();
    expect(await emailsTo(ben)).toMatchObject([{ text: expect.stringMatching(LOCATION) }]);
  });
});

describe('a call', () => {
  test('is hung up when its member is removed', async () => {
    const { world, anna, ben, cara, bens, caras, watchId } = await bothRinging();
    await anna.delete(`watches/${watchId}/members/${ben.id}`);
    expect([await bens.ended(), await caras.currentState()]).toEqual(['cancelled', 'ringing']);
    await world.skip(45);
    await world.expectCall(cara);
  });

  test('that failed on our side rings within 30 s of the recovery, on one line of the timeline', async () => {
    const { world, ben, cara, watch, lines } = await family();
    world.allowTextsAndCalls();
    await world.fault('voice', 'fail');
    await watch.sos();
    await world.skip(200);
    expect(await lines('call')).toEqual([`Ben: ${FAILED}`, `Cara: ${FAILED}`]);
    await world.fault('voice', 'none');
    await world.skip(25);
    const ringing = (await world.outbox()).calls.filter(({ state }) => state === 'ringing');
    expect(ringing.map(({ to }) => to).sort()).toEqual([ben.phone, cara.phone]);
  });

  test('that a crash cut short is placed again', async () => {
    const { world, ben, cara, watch } = await familyIn(await startKillableWorld());
    await watch.sos();
    await world.restart();
    await world.skip(3);
    await world.expectTexts([ben, cara], 'Margaret pressed SOS');
    for (const person of [ben, cara]) await world.expectCall(person);
    await world.restart();
    await world.skip(25);
    for (const person of [ben, cara]) {
      expect(await (await world.expectCall(person)).currentState()).toBe('ringing');
    }
  });
});

test('a number that is not verified is texted and never called, about a fall too', async () => {
  const { world, ben, cara, watch, lines } = await family({ verified: false, watch: 'raw' });
  await ben.delete('sign-in/sessions/current');
  await watch.fall();
  await world.skip(3);
  await world.expectTexts([ben, cara], 'Margaret may have fallen');
  await watch.fall();
  await world.skip({ minutes: 12 });
  expect(await lines('sms', 'call')).toEqual(['Ben: sent', 'Cara: sent']);
});

test('a low battery wakes nobody, even when it is handed back', async () => {
  const { world, anna, watch, act, lines, latestAlert } = await family();
  await watch.set({ batteryPct: 15 });
  await until(() => latestAlert('low_battery'));
  await act(anna, 'claim');
  await act(anna, 'release');
  await world.skip(60);
  expect(await lines('sms', 'call', 'email')).toEqual([]);
});

test('an alert that opens again starts afresh, whatever was confirmed or sent before', async () => {
  const { world, anna, ben, cara, bens, act } = await bothRinging();
  await act(ben, 'receipt');
  await act(anna, 'claim');
  expect(await bens.ended()).toBe('cancelled');
  await world.skip(60);
  await world.expectQuiet();

  await act(anna, 'release');
  await world.skip(3);
  await world.expectTexts([ben, cara], 'Margaret pressed SOS');
  for (const person of [ben, cara]) await world.expectCall(person);
});

describe('a text that has not gone out', () => {
  async function stuck(mode) {
    const made = await family({ verified: false });
    await made.world.fault('sms', mode, 9500);
    await made.watch.sos();
    await made.world.skip(3);
    const mend = async () => {
      await made.world.fault('sms', 'none');
      await made.world.skip(25);
    };
    return { ...made, mend };
  }

  test('goes once by email, and is tried again at the number saved by then', async () => {
    const { world, ben, cara, shows, mend, emailsTo } = await stuck('fail');
    await world.skip(200);
    await shows(`Ben: ${FAILED}`, `Cara: ${FAILED}`);
    await ben.patch('me', { phone: '+447700900804' });
    await cara.patch('me', { phone: null });
    await mend();
    const { text } = await world.expectText('+447700900804');
    await shows('Ben: sent', 'Cara: stopped');
    for (const person of [ben, cara]) expect(await emailsTo(person)).toMatchObject([{ text }]);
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
      const { world, anna, ben, cara, watchId, shows, mend } = await stuck(mode);
      await anna.delete(`watches/${watchId}/members/${ben.id}`);
      await mend();
      await world.expectText(cara);
      await shows(`Ben: ${detail}`, 'Cara: sent');
    });
  });
});

describe('with a gateway of its own', () => {
  async function unconfirmedWith(sms) {
    const world = await startSkipping(() => ({ sms }));
    const made = await familyIn(world, { verified: false, watch: 'raw' });
    await made.watch.sos();
    await world.skip(3);
    return made;
  }

  test('texts that are turned off show as failed, and go by email', async () => {
    const { ben, shows, emailsTo } = await unconfirmedWith(null);
    await shows(...['Ben', 'Cara'].map(name => `${name}: failed: turned off on this server`));
    await expect.poll(() => emailsTo(ben)).toHaveLength(1);
  });

  test('each text is followed by itself, and one still queued at 45 s goes by email', async () => {
    const queued = new Map();
    const { world, ben, cara, shows, lines } = await unconfirmedWith({
      send: async text => {
        queued.set(text.to, text);
        return 'queued';
      },
    });
    await shows('Ben: queued, not sent yet', 'Cara: queued, not sent yet');
    const [DELIVERED, ACCEPTED] = [1, 8];
    for (const status of [DELIVERED, ACCEPTED]) {
      const { id } = queued.get(cara.phone);
      await send('GET', `${world.url}/api/text-receipts/${id}?status=${status}`);
    }
    await shows('Ben: queued, not sent yet', 'Cara: delivered');
    await expect.poll(() => lines('email')).toEqual(['Anna: sent']);
    await world.skip(42);
    await expect.poll(() => lines('email')).toEqual(['Anna: sent', `${ben.name}: sent`]);
  });
});
