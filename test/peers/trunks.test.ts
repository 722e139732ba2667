import { describe, expect, onTestFinished, test } from 'vitest';
import { baresipVoice } from '@family-sos/backend';
import { scratchFolder } from '../support/databases.js';
import { Program } from '../support/program.js';
import { until } from '../support/until.js';
import { Callee, CALLER } from './support/callee.js';
import { startKamailio, TRUNK_LOGIN } from './support/kamailio.js';
import { leftoversIn, watchLeftovers } from './support/leftovers.js';
import { receive, reply, startScriptedTrunk } from './support/scripted-trunk.js';
import { silentUdp } from './support/servers.js';
import { likeness, listenFor } from './support/speech.js';

const to = '+447700900001';
const never = () => new AbortController().signal;

function voiceFor({ account }, options) {
  const voice = baresipVoice({ account, ...TRUNK_LOGIN, ...options });
  onTestFinished(() => voice.close());
  return voice;
}

const call = (voice, number = to) =>
  voice
    .call(
      {
        id: 'test',
        to: number,
        speech: 'Press 1.',
        ringMs: 30_000,
        onPressOne: async () => 'Bye.',
      },
      never(),
    )
    .catch(error => error.message);

/** Runs `family-sos test call`, since only a new process can be told to trust a certificate. */
async function testCall(trunk, settings) {
  const TMPDIR = await scratchFolder();
  const caller = new Program({
    ...{ SIP_USER: TRUNK_LOGIN.user, SIP_PASSWORD: TRUNK_LOGIN.password, TMPDIR },
    ...{ SIP_ACCOUNT: trunk.tlsAccount, NODE_EXTRA_CA_CERTS: trunk.certificateFile, ...settings },
  }).start('test', 'call', to);
  onTestFinished(() => caller.kill());
  return { ...caller, leftovers: () => leftoversIn(TMPDIR) };
}

describe('a trunk that needs registration', () => {
  test('gets one for any number of calls, which outlasts each of them', async () => {
    const numbers = Array.from({ length: 10 }, (_, index) => `+44770090000${index}`);
    const callee = await Callee.start(Object.fromEntries(numbers.map(one => [one, 'manual'])));
    const trunk = await startKamailio(callee, { needsRegistration: true });
    const leftovers = await watchLeftovers();
    expect(await call(voiceFor(trunk))).toContain('did not connect the call: 403');

    const voice = voiceFor(trunk, { register: true });
    const [first, ...others] = numbers;
    const declined = call(voice, first);
    await callee.when('CALL_INCOMING', first);
    callee.act(first, 'hangup');
    expect(await declined).toBe('no_answer');

    const outcomes = Promise.all(others.map(number => call(voice, number)));
    for (const number of others) await callee.when('CALL_INCOMING', number);
    for (const number of others) callee.act(number, 'accept');
    for (const number of others) await callee.when('CALL_ESTABLISHED', number);
    await callee.pressOne(...others);
    expect(await outcomes).toEqual(others.map(() => 'answered'));

    voice.close();
    await expect.poll(leftovers).toEqual([]);
    expect(trunk.heard().filter(line => line.includes('a registration'))).toEqual([
      'a registration',
      'the end of a registration',
    ]);
  });

  test('fails the probe while it refuses the password', async () => {
    const trunk = await startKamailio({ host: '127.0.0.1' });
    const probe = password => voiceFor(trunk, { register: true, password }).probe(never());
    await expect(probe('wrong')).rejects.toThrow('did not register us: 403');
    await probe(TRUNK_LOGIN.password);
  });
});

test.each([
  ['', '^44'],
  ['00', '^0044'],
])('a trunk can be given "%s" in place of the plus', async (dialPrefix, numbers) => {
  const callee = await Callee.start({ [to]: 'auto' });
  const trunk = await startKamailio(callee, { numbers });
  expect(await call(voiceFor(trunk))).toContain('did not connect the call: 400');
  const outcome = call(voiceFor(trunk, { dialPrefix }));
  await callee.when('CALL_ESTABLISHED', to);
  callee.act(to, 'hangup');
  expect(await outcome).toBe('no_answer');
});

describe('a trunk over TLS', () => {
  test('carries the registration and a whole call, with SRTP and no plus', async () => {
    const callee = await Callee.start({ [to]: 'auto' }, { srtp: true });
    const trunk = await startKamailio(callee, { needsRegistration: true, numbers: '^44' });
    const caller = await testCall(trunk, { SIP_REGISTER: 'yes', SIP_DIAL_PREFIX: 'none' });
    const words = 'This is a test from Family SOS Alert.';
    expect(likeness(await listenFor(callee, words), words)).toBeGreaterThan(0.9);
    callee.act(to, 'sndcode', '1');
    expect((await caller.ended).code).toBe(0);
    await callee.when('CALL_CLOSED', to);
    expect(trunk.heard().join('\n')).toMatch(/REGISTER over tls.*INVITE over tls.*BYE over tls/s);
    expect(trunk.heard().join('\n')).not.toContain('over udp');
    await expect.poll(caller.leftovers).toEqual([]);
  });

  test('gets the hang-up even if we are killed while the phone rings', async () => {
    const callee = await Callee.start({ [to]: 'manual' }, { srtp: true });
    const caller = await testCall(await startKamailio(callee), { SIP_REGISTER: 'yes' });
    await callee.when('CALL_INCOMING', to);
    await caller.kill();
    await callee.when('CALL_CLOSED', to);
    await expect.poll(caller.leftovers).toEqual([]);
  });

  test('tells us when the person hangs up', async () => {
    const callee = await Callee.start({ [to]: 'auto' });
    const caller = await testCall(await startKamailio(callee), { SIP_SRTP: 'no' });
    await listenFor(callee, 'This');
    callee.act(to, 'hangup');
    expect((await caller.ended).stderr).toContain('nobody pressed 1');
    expect(callee.recording().length).toBeLessThan(10 * 16_000);
  });

  test.each([
    ['nobody vouches for', {}, { NODE_EXTRA_CA_CERTS: undefined }, 'SELF_SIGNED'],
    ['is for another host', { certifiedAs: '127.0.0.1' }, {}, 'ALTNAME_INVALID'],
  ])('is told nothing if its certificate is one that %s', async (_, options, settings, cause) => {
    const trunk = await startKamailio({ host: '127.0.0.1' }, options);
    const { code, stderr } = await (await testCall(trunk, settings)).ended;
    expect([code, stderr]).toEqual([1, expect.stringContaining(cause)]);
    expect(trunk.heard()).toEqual([]);
  });
});

test('nothing is said in the clear to a trunk that should use SRTP', async () => {
  const callee = await Callee.start({ [to]: 'auto' });
  expect(await call(voiceFor(callee, { srtp: true }))).toMatch(/did not agree to SRTP|488/);
  expect(callee.recording().some(byte => byte !== 0)).toBe(false);
});

describe('the probe', () => {
  test.each([
    ['200 OK', 'there'],
    ['405 Method Not Allowed', 'there'],
    ['503 Service Unavailable', 'The SIP trunk is not available: 503'],
  ])('takes %s for: %s', async (status, outcome) => {
    const trunk = await startScriptedTrunk(receive('OPTIONS'), reply(status));
    const probing = voiceFor(trunk).probe(never());
    expect(await probing.then(() => 'there').catch(error => error.message)).toBe(outcome);
  });

  test('gives up on a silent trunk, and leaves nothing behind', async () => {
    const [{ port, heard }, leftovers] = [await silentUdp(), await watchLeftovers()];
    const limit = new AbortController();
    const probing = voiceFor({ account: `sip:${CALLER}@127.0.0.1:${port}` }).probe(limit.signal);
    await until(() => heard[0]?.startsWith('OPTIONS'));
    limit.abort();
    await expect(probing).rejects.toThrow('did not answer');
    await expect.poll(leftovers).toEqual([]);
  });
});
