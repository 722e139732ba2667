import { describe, expect, test } from 'vitest';
import { startSkipping } from '../peers/support/worlds.js';
import { startWorld } from '../support/index.js';
import { breakTable } from '../support/tables.js';

const MINUTE = 60_000;
const reminder = { priority: 'high', body: /Nobody in the family has responded/ };
const summary = (alert, kind) =>
  alert.steps.filter(step => step.kind === kind).map(step => `${step.contactName} ${step.status}`);

async function unclaimed(options = {}) {
  const world = await startWorld();
  const family = await world.family(options);
  await family.watch.sos();
  return { world, ...family, path: `alerts/${(await family.latestAlert()).id}` };
}

async function ringing(options) {
  const scene = await unclaimed(options);
  await scene.world.skip(120);
  await scene.world.expectTexts(scene.contacts);
  return { ...scene, call: await scene.world.expectCall(scene.contacts[0]) };
}

describe('with no claim for 120 s', () => {
  test('each contact gets one text, then they are called in order for 30 s each', async () => {
    const { world, ben, contacts, latestAlert } = await unclaimed({ contacts: 3 });
    await world.skip(105);
    await world.expectQuiet();
    await world.skip(15);
    await ben.expectPush({ priority: 'high', body: /Nobody has responded/ });
    await world.expectTexts(contacts, 'Margaret pressed SOS');
    for (const contact of contacts) {
      const call = await world.expectCall(contact);
      await world.expectQuiet();
      expect(await call.currentState()).toBe('ringing');
      await world.skip(30);
      expect(await call.ended()).toBe('no_answer');
    }
    const alert = await latestAlert();
    expect(alert).toMatchObject({ state: 'escalating', contactsOutcome: { state: 'no_answer' } });
    expect(summary(alert, 'sms')).toEqual(['Ruth sent', 'David sent', 'Priya sent']);
    expect(summary(alert, 'call')).toEqual([
      'Ruth no_answer',
      'David no_answer',
      'Priya no_answer',
    ]);
  });

  test('the contact list is read then, and the steps keep each name and number', async () => {
    const { world, anna, watchId, latestAlert } = await unclaimed({ contacts: 0 });
    const late = { name: 'Late', phone: world.fictionalNumber() };
    await anna.post(`watches/${watchId}/contacts`, late);
    await world.skip(120);
    await world.expectText(late);
    await world.expectCall(late);
    await world.backend.database.sql.deleteFrom('contacts').execute();
    const kept = { contactName: 'Late', contactPhone: late.phone };
    expect((await latestAlert()).steps).toMatchObject([kept, kept]);
  });

  test('voicemail and busy move on, and only 1 stops the calls', async () => {
    const { world, anna, contacts, call, latestAlert } = await ringing({ contacts: 4 });
    await call.voicemail();
    await (await world.expectCall(contacts[1])).busy();
    await (await world.expectCall(contacts[2])).pressOne();
    await anna.expectPush({ body: /Priya answered/ });
    await world.skip({ minutes: 11 });
    const alert = await latestAlert();
    expect(summary(alert, 'call')).toEqual(['Ruth no_answer', 'David no_answer', 'Priya answered']);
    expect(alert.timeline).toContainEqual(
      expect.objectContaining({ text: 'Call to Priya', detail: 'answered and pressed 1' }),
    );
    expect(alert).toMatchObject({
      state: 'escalating',
      contactsOutcome: { state: 'answered', contactName: 'Priya' },
    });
    expect(await anna.pushes(reminder)).toHaveLength(2);
  });

  test.each(['claim', 'resolve'])(
    'the family is reminded every 5 minutes until a %s',
    async action => {
      const { world, anna, ben, call, path } = await ringing({ contacts: 1 });
      await call.busy();
      await world.skip(280);
      expect(await ben.pushes(reminder)).toHaveLength(0);
      await world.skip(320);
      expect(await ben.pushes(reminder)).toHaveLength(2);
      await anna.post(`${path}/${action}`);
      await world.skip({ minutes: 14 });
      expect(await ben.pushes(reminder)).toHaveLength(2);
    },
  );

  test('with no contacts, the reminders start at once', async () => {
    const { world, ben } = await unclaimed({ contacts: 0 });
    await world.skip(120);
    await ben.expectPush({ priority: 'high', body: /no emergency contacts/ });
    await world.skip(300);
    expect(await ben.pushes(reminder)).toHaveLength(1);
  });

  test('contacts added during the escalation are texted and called', async () => {
    const { world, anna, watchId, latestAlert } = await unclaimed({ contacts: 0 });
    const add = name =>
      anna.post(`watches/${watchId}/contacts`, { name, phone: world.fictionalNumber() });
    await world.skip(200);
    expect((await latestAlert()).contactsOutcome).toEqual({ state: 'none' });
    const ruth = await add('Ruth');
    await world.expectText(ruth, 'Margaret pressed SOS');
    const call = await world.expectCall(ruth);
    const david = await add('David');
    await world.expectText(david);
    await world.expectQuiet();
    await call.busy();
    await (await world.expectCall(david)).pressOne();
    await world.expectText(await add('Priya'));
    await world.skip({ minutes: 10 });
  });

  test('contacts who were texted hear once that a member took over, and once that it is over', async () => {
    const { world, anna, ben, contacts, path } = await ringing();
    await ben.post(`${path}/claim`);
    await world.settle();
    await ben.post(`${path}/release`);
    await anna.post(`${path}/claim`);
    await world.expectQuiet();
    await world.fault('sms', 'fail');
    await anna.post(`${path}/resolve`);
    await world.skip(60);
    await world.fault('sms', 'none');
    await world.skip(25);
    for (const contact of contacts) {
      expect(await world.contactPhones.newsTo(contact)).toEqual([
        expect.stringMatching(/^Ben, of Margaret's family, has taken over\. Margaret pressed SOS/),
        expect.stringMatching(/^The alert for Margaret is over\. Anna resolved it at \d\d:\d\d/),
      ]);
    }
    expect((await anna.get(path)).timeline.map(({ text }) => text)).toEqual(
      expect.arrayContaining([
        'Text to Ruth that the family is on it',
        'Text to Ruth that it is over',
      ]),
    );
  });

  test("a contact's 1 is kept until it can be stored, and nobody else is called", async () => {
    const { world, anna, call } = await ringing();
    const mend = await breakTable(world, 'pushes');
    const pressing = call.pressOne();
    expect(await call.closingWords()).toMatch(/not recorded yet/);
    await mend();
    await pressing;
    await anna.expectPush({ body: /Ruth answered/ });
    await world.skip({ minutes: 10 });
  });

  test.each(['claim', 'resolve'])(
    'a %s hangs up the ringing call and starts no other',
    async action => {
      const { world, anna, contacts, call, path } = await ringing();
      const alert = await anna.post(`${path}/${action}`);
      expect(await call.currentState()).toBe('cancelled');
      expect(alert.steps.filter(step => step.kind === 'call')).toMatchObject([
        { note: 'cancelled' },
      ]);
      expect(await world.contactPhones.newsTo(contacts[1])).toEqual([
        expect.stringMatching(/Anna/),
      ]);
      await world.skip({ minutes: 10 });
    },
  );

  test('a claim cancels texts that have not gone out, and a call that is being placed', async () => {
    const { world, ben, contacts, path } = await unclaimed();
    await world.fault('sms', 'fail');
    await world.fault('voice', 'delay', 20_000);
    await world.skip(121);
    await ben.post(`${path}/claim`);
    await world.fault('sms', 'none');
    await world.skip({ minutes: 10 });
    expect(await (await world.expectCall(contacts[0])).currentState()).toBe('cancelled');
    expect((await world.outbox()).texts).toEqual([]);
  });
});

describe('when a channel fails', () => {
  test('hanging texts hold the calls up for 5 s at most', async () => {
    const { world, contacts, latestAlert } = await unclaimed();
    await world.fault('sms', 'delay', 10 * MINUTE);
    await world.skip(125);
    await world.expectCall(contacts[0]);
    expect(summary(await latestAlert(), 'sms')).toEqual(['Ruth pending', 'David pending']);
  });

  test('a failed text shows as failed, and is sent once when the channel is back', async () => {
    const { world, contacts, latestAlert } = await unclaimed();
    await world.fault('sms', 'fail');
    await world.skip(120);
    await world.expectCall(contacts[0]);
    expect(summary(await latestAlert(), 'sms')).toEqual(['Ruth failed', 'David failed']);
    await world.fault('sms', 'none');
    await world.skip(10);
    await world.expectTexts(contacts);
    expect(summary(await latestAlert(), 'sms')).toEqual(['Ruth sent', 'David sent']);
  });

  test('a contact who has pressed 1 still gets the text that failed', async () => {
    const { world, contacts } = await unclaimed();
    await world.fault('sms', 'fail');
    await world.skip(120);
    await (await world.expectCall(contacts[0])).pressOne();
    await world.skip({ minutes: 8 });
    await world.fault('sms', 'none');
    await world.skip(25);
    for (const { text } of await world.expectTexts(contacts)) expect(text).toContain('51.14648');
  });

  test('the chain moves on from a refused call, and comes back to it', async () => {
    const { world, contacts, latestAlert } = await unclaimed({ contacts: 3 });
    const [ruth, david, priya] = contacts;
    await world.fault('voice', 'fail');
    await world.skip(120);
    await world.expectTexts(contacts);
    for (const contact of contacts) await world.expectCall(contact);
    expect((await latestAlert()).contactsOutcome).toEqual({ state: 'texted_only' });
    await world.fault('voice', 'none');
    await world.skip(25);
    await (await world.expectCall(ruth)).busy();
    await (await world.expectCall(david)).pressOne();
    await world.skip({ minutes: 10 });
    expect(summary(await latestAlert(), 'call')).toEqual([
      `${ruth.name} no_answer`,
      `${david.name} answered`,
      `${priya.name} failed`,
    ]);
  });

  test('one number that is always refused holds up no other, and is tried between them', async () => {
    const dialled = [];
    let ringOut;
    const call = ({ to }) => {
      dialled.push(to);
      if (to === dialled[0]) return Promise.reject(new Error('480'));
      return new Promise(resolve => (ringOut = () => resolve('no_answer')));
    };
    const world = await startSkipping(() => ({ voice: { call } }));
    const { watch, contacts } = await world.family({ contacts: 3 });
    const [ruth, david, priya] = contacts.map(({ phone }) => phone);
    await watch.sos();
    await world.skip(150);
    ringOut();
    await expect.poll(() => dialled).toEqual([ruth, david, ruth, priya]);
  });

  test('when every text and call fails, the family is told to call, and nothing piles up', async () => {
    const { world, ben, latestAlert } = await unclaimed({ contacts: 1 });
    world.allowTextsAndCalls();
    await world.fault('sms', 'fail');
    await world.fault('voice', 'fail');
    await world.skip(200);
    const callThem = { priority: 'high', body: /could not be reached\. Call them yourself/ };
    expect(await ben.pushes(callThem)).toHaveLength(1);
    expect((await latestAlert()).contactsOutcome).toEqual({ state: 'unreachable' });

    const { sql } = world.backend.database;
    const rowCounts = () =>
      Promise.all(
        ['alertSteps', 'timelineLines', 'pushes'].map(
          async table => (await sql.selectFrom(table).selectAll().execute()).length,
        ),
      );
    await world.skip({ minutes: 65 });
    const afterAnHour = await rowCounts();
    await world.skip({ minutes: 20 });
    expect(await rowCounts()).toEqual(afterAnHour);
    expect(await ben.pushes(callThem)).toHaveLength(18);
  });

  test('each failed step is logged by its ids alone', async () => {
    const fail = () => Promise.reject(new Error('It is down'));
    const world = await startSkipping(() => ({ sms: { send: fail } }));
    const { watch, latestAlert } = await world.family({ contacts: 1 });
    await watch.sos();
    await world.skip(125);
    const { id: alertId, steps } = await latestAlert();
    expect(steps.map(({ note }) => note)).toEqual(['channel_error', 'channel_off']);
    const logged = world.logged.map(line => JSON.parse(line));
    for (const { id: stepId } of steps) {
      expect(logged).toContainEqual(expect.objectContaining({ level: 40, alertId, stepId }));
    }
    expect(world.logged.join('')).not.toMatch(/7700900|Margaret|Ruth/);
  });

  test('failing pushes hold nothing up, and go out when the channel is back', async () => {
    const world = await startWorld();
    const { ben, watch, contacts } = await world.family();
    await world.fault('push', 'fail');
    await watch.sos();
    await world.skip(120);
    await world.expectTexts(contacts);
    await (await world.expectCall(contacts[0])).pressOne();
    expect(await ben.pushes({ priority: 'high' })).toEqual([]);
    await world.fault('push', 'none');
    await world.skip(31);
    expect(await ben.pushes({ priority: 'high' })).toHaveLength(2);
  });
});

describe('the text', () => {
  async function textAfter(prepare, options = {}) {
    const world = await startWorld();
    const family = await world.family({ watch: 'raw', contacts: 1, ...options });
    const { homeAddress } = options;
    if (homeAddress) await family.anna.patch(`watches/${family.watchId}`, { homeAddress });
    await prepare(family.watch, await world.now());
    await world.skip(120);
    const { text } = await world.expectText(family.contacts[0]);
    const { speech } = await world.expectCall(family.contacts[0]);
    return { text, speech, alert: await family.latestAlert() };
  }

  test("gives the wearer's own time, plain coordinates and the map link", async () => {
    const timeZone = 'Asia/Kolkata';
    const { text, speech, alert } = await textAfter(watch => watch.sos(), { timeZone });
    const time = new Date(alert.startedAt).toLocaleTimeString('en-GB', { timeZone }).slice(0, 5);
    expect(text).toContain(`Margaret pressed SOS at ${time}`);
    expect(text).toMatch(/Position: .*51\.14648, 0\.87376 .*https?:\S+51\.14648\S+0\.87376/);
    expect(speech).toMatch(new RegExp(`${time}.*Press 1`));
  });

  test.each([
    [20, '22 min', '22 minutes'],
    [70, '1 h', '1 hour'],
    [130, '2 h', '2 hours'],
  ])('gives the age of a position from %i minutes before', async (minutes, written, spoken) => {
    const { text, speech } = await textAfter(async (watch, now) => {
      await watch.position({ at: now - minutes * MINUTE });
      await watch.sos({ fix: false });
    });
    expect(text).toContain(`Last known position, ${written} old`);
    expect(speech).toContain(`${spoken} old`);
  });

  test('says when there is no position', async () => {
    const { text, speech } = await textAfter(watch => watch.sos({ fix: false }));
    expect(text).toContain('No position is known');
    expect(text).not.toContain('http');
    expect(speech).toContain('No position is known');
  });

  test('leads with the latest alarm, and names the earlier one of the other kind', async () => {
    const { text, speech } = await textAfter(async watch => {
      await watch.fall();
      await watch.sos();
    });
    const story =
      /Margaret pressed SOS at \d\d:\d\d, after a possible fall at \d\d:\d\d\W+London time/;
    for (const words of [text, speech]) expect(words).toMatch(story);
  });

  test.each([
    ['a current position', watch => watch.sos(), false],
    ['no position', watch => watch.sos({ fix: false }), true],
    ['an old position', (watch, now) => watch.sos({ at: now - 10 * MINUTE }), true],
  ])('with %s, gives the home address or not', async (_, raise, isGiven) => {
    const { text, speech } = await textAfter(raise, { homeAddress: '3 Orchard Way, Ashford' });
    for (const words of [text, speech]) {
      expect(words.includes('Home address: 3 Orchard Way, Ashford.')).toBe(isGiven);
    }
  });

  test.each([
    ['Margaret', 153, 'Margaret'],
    ['Margaret Featherstonehaugh-Cholmondeley of the Old Vicarage', 153, 'Margaret Featherstone'],
    ['Маргарита Константиновна Преображенская', 67, 'Маргарита'],
  ])('about %s says who, what and where in its first %i characters', async (name, length, who) => {
    const { text, speech } = await textAfter(
      async (watch, now) => {
        await watch.fall({ at: now - 40 * MINUTE });
        await watch.sos({ at: now - 30 * MINUTE });
      },
      { wearerName: name },
    );
    expect(text.slice(0, length)).toMatch(
      new RegExp(`^${who}.* pressed SOS.*[Ll]ast (seen|known).*51\\.14648, 0\\.87376`),
    );
    for (const words of [text, speech]) expect(words).toContain(`${name} pressed SOS`);
    expect(speech).toMatch(/^Emergency\. (Margaret|Someone) pressed SOS\. Press 1 /);
  });

  test('keeps a name as text', async () => {
    const wearerName = '<b>{lat} $& Bà 5 h';
    const { text, speech } = await textAfter(watch => watch.sos(), { wearerName });
    expect(text).toContain(`${wearerName} pressed SOS`);
    expect(speech).toContain(`${wearerName} pressed SOS`);
  });
});
