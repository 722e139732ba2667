import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startServedWorld, until } from '../support/index.js';
import { freePort } from '../support/ports.js';
import { Callee, CALLER } from './support/callee.js';
import { KANNEL_PASSWORD, startKannel } from './support/kannel.js';
import { makeCertificate, startMailServer } from './support/mail-server.js';
import { likeness, listenFor } from './support/speech.js';
import { linesOf, MAP_LINK } from './support/worlds.js';

const [RUTH, DAVID, PRIYA] = ['+447700900001', '+447700900002', '+447700900003'];
const [ANNA, BEN] = ['+447700900011', '+447700900012'];
const SECONDS = 1000;

async function serveWithPeers(...numbers) {
  const certificate = await makeCertificate();
  const inbox = await startMailServer({ secure: true, ...certificate });
  const { url: KANNEL_URL, carrier } = await startKannel();
  const callee = await Callee.start(Object.fromEntries(numbers.map(number => [number, 'manual'])));
  const PORT = await freePort();
  const world = await startServedWorld({
    ...{ PORT, CHANNELS_OFF: '', LOG_LEVEL: 'debug' },
    ...{ SMTP_URL: inbox.url, NODE_EXTRA_CA_CERTS: certificate.file },
    ...{ KANNEL_URL, TEXT_FROM: CALLER, RECEIPTS_URL: `http://127.0.0.1:${PORT}`, MAP_LINK },
    SIP_ACCOUNT: callee.account,
  });
  world.inbox = inbox;
  world.textedCode = async (number, ask) => {
    await ask();
    return (await carrier.textTo(number)).text.slice(0, 6);
  };
  return { world, carrier, callee };
}

test('with every app closed, both members ring, and the one who presses 1 is the claimer', async () => {
  const { world, carrier, callee } = await serveWithPeers(ANNA, BEN, RUTH);
  const family = await world.family({ contacts: 0 });
  const { anna, ben, watch, watchId, phoneNumber } = family;
  await world.verifyNumber(anna, ANNA);
  await world.verifyNumber(ben, BEN);
  await anna.post(`watches/${watchId}/contacts`, { name: 'Ruth', phone: RUTH });
  const textsTo = number => carrier.texts.filter(({ to }) => to === number).slice(1);

  const sentAt = Date.now();
  await watch.sos();
  for (const number of [ANNA, BEN]) {
    expect((await callee.when('CALL_INCOMING', number)).at - sentAt).toBeLessThan(10 * SECONDS);
  }
  callee.act(BEN, 'accept');
  const words = 'Emergency. Margaret pressed SOS. Press 1 if you are on it.';
  expect(likeness(await listenFor(callee, words), words)).toBeGreaterThan(0.9);
  await callee.pressOne(BEN);
  await callee.when('CALL_CLOSED', ANNA);

  expect(await family.latestAlert()).toMatchObject({ state: 'claimed', claimerName: 'Ben' });
  expect((await linesOf(family, 'call')).sort()).toEqual([
    'Call to Anna: stopped',
    'Call to Ben: answered and pressed 1',
  ]);
  const { text } = await until(() => textsTo(BEN)[1]);
  expect(text).toMatch(/51\.14648, 0\.87376/);
  expect(text).toContain(phoneNumber);
  expect(await world.server.stop()).toBe(0);
  expect(textsTo(ANNA)).toMatchObject([{ text: expect.not.stringContaining('51.146') }]);
  expect(callee.called.sort()).toEqual([ANNA, BEN]);
  expect(carrier.texts.map(({ to }) => to)).not.toContain(RUTH);
});

test('an SOS that nobody claims reaches the contacts through real SMTP, Kannel and SIP', async () => {
  const { world, carrier, callee } = await serveWithPeers(RUTH, DAVID, PRIYA);

  // The program registers the watch, and Anna signs in from the emailed code and pairs it.
  const family = await world.family({ people: ['Anna'], contacts: 0, wearerName: 'Zoë O’Neill' });
  const { anna, watch, watchId } = family;
  for (const [name, phone] of Object.entries({ Ruth: RUTH, David: DAVID, Priya: PRIYA })) {
    await anna.post(`watches/${watchId}/contacts`, { name, phone });
  }
  const app = await anna.openLive();

  await watch.sos();
  await app.expectPush({ title: 'Zoë O’Neill pressed SOS', priority: 'high' });
  const escalatesAt = Date.parse((await family.latestAlert()).escalatesAt);
  await sleep(escalatesAt - 5 * SECONDS - Date.now());
  expect([carrier.texts, callee.called]).toEqual([[], []]);

  for (const number of [RUTH, DAVID, PRIYA]) {
    const { text, report } = await carrier.textTo(number);
    expect(text).toMatch(
      /^Zoë O’Neill pressed SOS, 51\.14648, 0\.87376\. .* at \d\d:\d\d \(London time\)/,
    );
    expect(text).toMatch(/51\.14648, 0\.87376 .* https:\S+#map=17\/51\.14648\/0\.87376$/);
    report('DELIVRD');
  }

  const rang = await callee.when('CALL_INCOMING', RUTH);
  await sleep(rang.at + 25 * SECONDS - Date.now());
  expect(callee.called).toEqual([RUTH]);
  expect(await linesOf(family, 'call')).toEqual(['Call to Ruth: ringing']);
  await callee.when('CALL_CLOSED', RUTH);

  await callee.when('CALL_INCOMING', DAVID);
  callee.act(DAVID, 'accept');
  const words = "Emergency. Zoe O'Neill pressed SOS. Press 1 if you will help.";
  expect(likeness(await listenFor(callee, words), words)).toBeGreaterThan(0.9);
  callee.act(DAVID, 'sndcode', '1');
  await app.expectPush({ body: /David answered/ });
  await callee.when('CALL_CLOSED', DAVID);

  expect(await linesOf(family, 'sms', 'call')).toEqual([
    'Text to Ruth: delivered',
    'Text to David: delivered',
    'Text to Priya: delivered',
    'Call to Ruth: no answer',
    'Call to David: answered and pressed 1',
  ]);
  const { steps } = await family.latestAlert();
  expect(steps.filter(({ status }) => status === 'pending')).toEqual([]);
  expect(await world.server.stop()).toBe(0);
  expect(callee.called).toEqual([RUTH, DAVID]);
  expect(carrier.texts).toHaveLength(3);
  for (const secret of [KANNEL_PASSWORD, anna.token, anna.email, '7700900', '51.146', 'Neill']) {
    expect(world.server.output()).not.toContain(secret);
  }
});
