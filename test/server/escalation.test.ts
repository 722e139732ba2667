import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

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
    expect(alert.state).toBe('escalating');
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
    expect(alert.state).toBe('escalating');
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

  test.each(['claim', 'resolve'])(
    'a %s hangs up the ringing call and starts no other',
    async action => {
      const { world, anna, call, path } = await ringing();
      const alert = await anna.post(`${path}/${action}`);
      expect(await call.currentState()).toBe('cancelled');
      expect(alert.steps.filter(step => step.kind === 'call')).toMatchObject([
        { note: 'cancelled' },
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

  test('texts and calls that failed on our side are tried at each reminder until one answers', async () => {
    const { world, contacts, latestAlert } = await unclaimed();
    world.allowTextsAndCalls();
    await world.fault('sms', 'fail');
    await world.fault('voice', 'fail');
    await world.skip(120 + 360);
    expect(summary(await latestAlert(), 'call')).toEqual(
      ['Ruth', 'David', 'Ruth', 'David'].map(name => `${name} failed`),
    );
    await world.fault('voice', 'none');
    await world.skip(245);
    const { calls } = await world.outbox();
    expect(calls.at(-1)).toMatchObject({ to: contacts[0].phone, state: 'ringing' });
    await world.controls.post(`calls/${calls.at(-1).id}`, { action: 'press_1' });
    await world.skip(60);
    await world.fault('sms', 'none');
    await world.skip({ minutes: 11 });
    const after = await world.outbox();
    expect([after.texts.length, after.calls.length]).toEqual([0, calls.length]);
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

  test('keeps a name as text', async () => {
    const wearerName = '<b>{lat} $& Bà 5 h';
    const { text, speech } = await textAfter(watch => watch.sos(), { wearerName });
    expect(text).toContain(`${wearerName} pressed SOS`);
    expect(speech).toContain(`${wearerName} pressed SOS`);
  });
});
