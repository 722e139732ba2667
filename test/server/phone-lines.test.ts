import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareLines } from '../../backend/src/2-links/telephony/line-sharing.js';
import { startWorld } from '../support/index.js';

const ringingIn = async world => {
  await world.settle();
  return (await world.outbox()).calls.filter(({ state }) => state === 'ringing');
};

test('a number in two emergencies, as a member and as a contact, has one call at a time', async () => {
  const world = await startWorld();
  const first = await world.family({ people: ['Anna'], contacts: 0 });
  const second = await world.family({ people: ['Ben'], contacts: 0, wearerName: 'Harold' });
  const { anna } = first;
  await world.verifyNumber(anna);
  await second.ben.post(`watches/${second.watchId}/contacts`, { name: 'Anna', phone: anna.phone });
  await second.watch.sos();
  await world.skip(110);
  await first.watch.sos();
  await world.skip(15);

  await world.expectText(anna, 'Margaret');
  await world.expectText(anna, 'Harold');
  const asMember = await world.expectCall(anna);
  expect(asMember.speech).toContain('Margaret');
  await world.expectQuiet();
  await asMember.voicemail();
  expect((await world.expectCall(anna)).speech).toContain('Harold');
});

test('with one line, first calls and contacts take turns, and repeats wait for both', async () => {
  const world = await startWorld({ callLines: 1 });
  const names = ['Anna', 'Ben', 'Cara', 'Dev', 'Eve'];
  const { people, contacts, watch } = await world.family({ people: names, contacts: 1 });
  for (const person of people) await world.verifyNumber(person);
  world.allowTextsAndCalls();
  await watch.sos();
  await world.skip(3);
  const order = [];
  for (let turn = 0; turn < 8; turn++) {
    const ringing = await ringingIn(world);
    expect(ringing).toHaveLength(1);
    order.push(ringing[0].to);
    await world.skip(30);
  }
  const members = people.map(({ phone }) => phone);
  expect(order.slice(0, 5).sort()).toEqual(members);
  expect(order[5]).toBe(contacts[0].phone);
  expect(members).toEqual(expect.arrayContaining(order.slice(6)));
});

test('a test call is hung up when an emergency needs its line', async () => {
  const world = await startWorld({ callLines: 1 });
  const testing = await world.family({ people: ['Anna'], contacts: 0 });
  const { ben, watch } = await world.family({ people: ['Ben'], contacts: 0 });
  for (const person of [testing.anna, ben]) await world.verifyNumber(person);
  await testing.anna.post('me/test-alert');
  await world.skip(15);
  const testCall = await world.expectCall(testing.anna);
  await watch.sos();
  await world.skip(3);
  await world.expectText(ben);
  await world.expectCall(ben);
  expect(await testCall.currentState()).toBe('cancelled');
});

test('whatever is asked, no number has two lines, and no line idles while an emergency waits', () => {
  const request = fc.record({
    phone: fc.constantFrom(...'abcdefgh'),
    purpose: fc.constantFrom('first', 'contact', 'repeat', 'routine'),
    endsOneFirst: fc.boolean(),
  });
  const history = fc.array(request, { maxLength: 40 });
  const property = fc.property(fc.integer({ min: 1, max: 6 }), history, (lines, asked) => {
    let requests = [];
    for (const [askedAt, { phone, purpose, endsOneFirst }] of asked.entries()) {
      const ended = endsOneFirst && requests.find(({ state }) => state !== 'waiting');
      requests = requests.filter(other => other !== ended && other.state !== 'ending');
      requests.push({ id: String(askedAt), phone, purpose, askedAt, state: 'waiting' });
      const { begin, hangUp } = shareLines(requests, lines);
      for (const call of begin) call.state = 'calling';
      for (const call of hangUp) call.state = 'ending';

      const busy = requests.filter(({ state }) => state !== 'waiting').map(call => call.phone);
      expect(new Set(busy).size).toBe(busy.length);
      expect(busy.length).toBeLessThanOrEqual(lines);
      expect(hangUp.filter(call => call.purpose !== 'routine')).toEqual([]);
      const heldUp = requests.some(
        ({ state, phone, purpose }) =>
          state === 'waiting' && ['first', 'contact'].includes(purpose) && !busy.includes(phone),
      );
      if (!heldUp) continue;
      expect(busy).toHaveLength(lines);
      if (requests.some(call => call.state === 'calling' && call.purpose === 'routine')) {
        expect(hangUp).not.toEqual([]);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
