import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { baresipVoice, kannelSms, pushRelay, smtpMail } from '@family-sos/backend';
import { until } from '../support/until.js';
import { Callee, CALLER } from './support/callee.js';
import { startKannel } from './support/kannel.js';
import { watchLeftovers } from './support/leftovers.js';
import { receive, reply, startScriptedTrunk } from './support/scripted-trunk.js';
import { deadPort, hangingPort, listenForTest, silentUdp } from './support/servers.js';
import { EMAIL_FROM, linesOf, startSkipping } from './support/worlds.js';

const RUTH = '+447700900001';
const SECRET = 'a secret of thirty-two characters';
const NOT_OUT = 'failed: the server could not get it out';
const TURNED_OFF = 'failed: turned off on this server';

/** Each channel's real adapter, pointed at an address. */
const ADAPTERS = {
  mail: at => smtpMail({ url: `smtp://${at}`, from: EMAIL_FROM }),
  push: at => pushRelay({ url: `http://${at}`, secret: SECRET }),
  sms: at => kannelSms({ url: `http://${at}`, from: CALLER, receiptsUrl: `http://${at}` }),
  voice: at => baresipVoice({ account: `sip:${CALLER}@${at}` }),
};

async function broken(channel, how) {
  if (how === 'off') return null;
  if (channel !== 'voice') {
    return ADAPTERS[channel](`127.0.0.1:${await (how === 'down' ? deadPort : hangingPort)()}`);
  }
  if (how === 'hanging') return ADAPTERS.voice(`127.0.0.1:${(await silentUdp()).port}`);
  const refusal = [receive('INVITE'), reply('503 Service Unavailable'), receive('ACK')];
  return baresipVoice(await startScriptedTrunk(...refusal));
}

/** Anna and her contact Ruth, with every channel working. */
async function setUp(answerMode = 'manual') {
  const { url, carrier } = await startKannel();
  const callee = await Callee.start({ [RUTH]: answerMode });
  const pushes = [];
  const relayPort = await listenForTest(
    createServer(async (request, response) => {
      pushes.push(await json(request));
      response.end();
    }),
  );
  const world = await startSkipping(receiptsUrl => ({
    push: ADAPTERS.push(`127.0.0.1:${relayPort}`),
    sms: kannelSms({ url, from: CALLER, receiptsUrl }),
    voice: baresipVoice(callee),
  }));
  const family = await world.family({ people: ['Anna'], contacts: 0 });
  await family.anna.post(`watches/${family.watchId}/contacts`, { name: 'Ruth', phone: RUTH });
  return { world, family, pushes, carrier, callee };
}

describe.each(['down', 'hanging', 'off'])('with one channel %s', how => {
  test.each(Object.keys(ADAPTERS))('%s: the others are on time, and it shows', async channel => {
    const { world, family, pushes, carrier, callee } = await setUp();
    world.channels[channel] = await broken(channel, how);
    const app = await family.anna.openLive();
    const signingIn = world.stranger.request('POST', 'sign-in/codes', { email: 'ben@example.com' });

    // Each thing must arrive before the clock is skipped past its time.
    await family.watch.sos();
    await app.expectPush({ title: 'Margaret pressed SOS' });
    if (channel !== 'push') await until(() => pushes.length > 0);
    await world.skip(120);
    if (channel !== 'sms') {
      await carrier.textTo(RUTH);
      await expect.poll(() => linesOf(family, 'sms')).toEqual(['Text to Ruth: sent']);
    }
    await world.skip(5);
    if (channel !== 'voice') await callee.when('CALL_INCOMING', RUTH);
    const { startedAt, steps } = await family.latestAlert();
    for (const { at } of steps)
      expect(Date.parse(at) - Date.parse(startedAt)).toBeLessThan(130_000);

    // Past the limit for a text. A silent trunk is given 30 s of real time.
    await world.skip(6);
    const failure = how === 'off' ? TURNED_OFF : NOT_OUT;
    const hasRelayFailed = channel === 'push' && how !== 'off';
    await expect
      .poll(() => linesOf(family, 'push', 'sms', 'call'), { timeout: 60_000 })
      .toEqual([
        `Alert to Anna: ${hasRelayFailed ? 'not confirmed: the push relay failed' : 'sent, not confirmed'}`,
        `Text to Ruth: ${channel === 'sms' ? failure : 'sent'}`,
        `Call to Ruth: ${channel === 'voice' ? failure : 'ringing'}`,
      ]);
    const { status, body } = await signingIn;
    if (channel === 'mail')
      expect([status, body.message]).toEqual([503, expect.stringMatching(/email/i)]);
    else expect(world.inbox.emails.map(({ to }) => to)).toContain('ben@example.com');
    expect(world.logged.join('')).not.toMatch(/7700900|Margaret|@example/);
  });
});

test.each(['503 Service Unavailable', '480 Temporarily Unavailable', '603 Decline'])(
  'a call that the trunk refuses with %s rings within 30 s of its recovery',
  async status => {
    const { world, family, callee } = await setUp();
    const working = world.channels.voice;
    const trunk = await startScriptedTrunk(receive('INVITE'), reply(status), receive('ACK'));
    world.channels.voice = baresipVoice(trunk);
    await family.watch.sos();
    await world.skip(125);
    await expect
      .poll(() => linesOf(family, 'call'), { timeout: 15_000 })
      .toEqual([`Call to Ruth: ${NOT_OUT}`]);
    world.channels.voice = working;
    await world.skip(20);
    await callee.when('CALL_INCOMING', RUTH);
    expect(await linesOf(family, 'call')).toEqual(['Call to Ruth: ringing']);
  },
);

test.each([
  ['rings', 'manual', 'CALL_INCOMING'],
  ['is speaking', 'auto', 'CALL_ESTABLISHED'],
])('a claim hangs up a call that %s', async (_, mode, event) => {
  const { world, family, callee } = await setUp(mode);
  const leftovers = await watchLeftovers();
  await family.watch.sos();
  await world.skip(125);
  await callee.when(event, RUTH);
  await family.anna.post(`alerts/${(await family.latestAlert()).id}/claim`);
  await callee.when('CALL_CLOSED', RUTH);
  expect(await linesOf(family, 'call')).toEqual(['Call to Ruth: stopped']);
  await expect.poll(leftovers).toEqual([]);
});
