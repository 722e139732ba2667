import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { baresipVoice, checkVoicePrograms } from '@family-sos/backend';
import { scratchFolder } from '../support/databases.js';
import { until } from '../support/until.js';
import { Callee, CALLER } from './support/callee.js';
import { tcpPortsOf, watchLeftovers } from './support/leftovers.js';
import {
  demandLogin,
  pause,
  receive,
  reply,
  startScriptedTrunk,
} from './support/scripted-trunk.js';
import { silentUdp } from './support/servers.js';
import { likeness, listenFor } from './support/speech.js';

const to = '+447700900001';
const WORDS = 'Margaret pressed SOS. Press 1.';
const THANKS = 'Thank you. You have confirmed.';
const CALL = { id: 'test', to, speech: WORDS, ringMs: 30_000, onPressOne: async () => THANKS };

/** Places a call. `outcome()` waits for it, and for its processes and files to be gone. */
async function dial({ account }, { user, password, ...changes } = {}) {
  const leftovers = await watchLeftovers();
  const stopper = new AbortController();
  const call = baresipVoice({ account, user, password })
    .call({ ...CALL, ...changes }, stopper.signal)
    .catch(error => error.message);
  return {
    leftovers,
    cancel: () => stopper.abort(new Error('cancelled')),
    async outcome() {
      const outcome = await call;
      await expect.poll(leftovers).toEqual([]);
      return outcome;
    },
  };
}

async function pickedUp(options) {
  const callee = await Callee.start({ [to]: 'auto' });
  const call = await dial(callee, options);
  await callee.when('CALL_ESTABLISHED', to);
  return { callee, call };
}

function expectHeardTwice(callee) {
  const [heard, fiveSeconds] = [callee.recording(), 5 * 16_000];
  for (const part of [heard.subarray(0, fiveSeconds), heard.subarray(fiveSeconds)]) {
    expect(likeness(part, WORDS)).toBeGreaterThan(0.9);
  }
}

describe('a call that is picked up', () => {
  test('speaks the message, takes 1 as the answer, and says so', async () => {
    const { callee, call } = await pickedUp();
    expect(call.leftovers()).not.toEqual([]);
    const heard = await listenFor(callee, WORDS);
    expect(likeness(heard, WORDS)).toBeGreaterThan(0.9);
    expect(likeness(heard, 'Your parcel is on its way to you.')).toBeLessThan(0.7);
    callee.act(to, 'sndcode', '1');
    expect(await call.outcome()).toBe('answered');
    expect((await callee.when('CALL_CLOSED', to)).peer).toContain(CALLER);
    expect(likeness(callee.recording(), THANKS)).toBeGreaterThan(0.9);
  });

  test('acts on 1 once and at once, and a cancel then spares the closing words', async () => {
    const [words, presses] = ['Anna is already on it.', []];
    const onPressOne = () => new Promise(resolve => presses.push(resolve));
    const { callee, call } = await pickedUp({ onPressOne });
    await listenFor(callee, 'Margaret');
    callee.act(to, 'sndcode', '11');
    await until(() => presses.length > 0);
    call.cancel();
    presses[0](words);
    expect(await call.outcome()).toBe('answered');
    expect(likeness(callee.recording(), words)).toBeGreaterThan(0.9);
    expect(presses).toHaveLength(1);
  });

  test('says so when the answer could not be recorded', async () => {
    const { callee, call } = await pickedUp({ onPressOne: () => Promise.reject(new Error()) });
    await callee.pressOne(to);
    expect(await call.outcome()).toBe('answered');
    const apology = 'Sorry, your answer could not be recorded yet.';
    expect(likeness(callee.recording(), apology)).toBeGreaterThan(0.9);
  });

  test('a call that asks for no key goes on after 1', async () => {
    const { callee, call } = await pickedUp({ onPressOne: undefined });
    await listenFor(callee, 'Margaret');
    callee.act(to, 'sndcode', '1');
    expect(await call.outcome()).toBe('no_answer');
    expectHeardTwice(callee);
  });

  test('listens on no TCP port but those of SIP, and takes no order there', async () => {
    const { call } = await pickedUp();
    const ports = tcpPortsOf(call.leftovers());
    expect(ports).toHaveLength(2);
    const order = '{"command":"hangup"}';
    for (const port of ports) {
      const socket = connect(port, '127.0.0.1').on('error', () => undefined);
      socket.end(`${order.length}:${order},/hangup\n`);
      expect(String(await socket.toArray().catch(() => ''))).not.toContain('response');
    }
    call.cancel();
    expect(await call.outcome()).toBe('cancelled');
  });

  test('a transfer by the far end ends the call, so no other call can answer for it', async () => {
    const other = '+447700900002';
    const callee = await Callee.start({ [to]: 'auto', [other]: 'manual' });
    const call = await dial(callee);
    await listenFor(callee, 'Margaret');
    callee.act(to, 'transfer', `sip:${other}@${callee.host}`);
    expect(await call.outcome()).toBe('no_answer');
    expect(callee.recording().length).toBeLessThan(8 * 16_000);
  });

  test('another key is no answer, and voicemail hears the message twice', async () => {
    const { callee, call } = await pickedUp();
    await listenFor(callee, 'Margaret');
    callee.act(to, 'sndcode', '2');
    expect(await call.outcome()).toBe('no_answer');
    expectHeardTwice(callee);
  });

  test('1 still counts after a wrong key', async () => {
    const { callee, call } = await pickedUp();
    callee.act(to, 'sndcode', '4');
    await listenFor(callee, 'Margaret');
    callee.act(to, 'sndcode', '1');
    expect(await call.outcome()).toBe('answered');
  });

  test('hanging up is no answer', async () => {
    const { callee, call } = await pickedUp();
    callee.act(to, 'hangup');
    expect(await call.outcome()).toBe('no_answer');
  });

  test('a name stays words, and is said in Latin letters', async () => {
    const file = `${await scratchFolder()}/made`;
    const name = '-w [[Bob]] "%s" <b> Наталья 王';
    const { callee, call } = await pickedUp({ speech: `${name}. $(touch ${file}) \`id\`` });
    const words = `-w Bob "%s" <b> Natal'ya Wang.`;
    expect(likeness(await listenFor(callee, words), words)).toBeGreaterThan(0.9);
    call.cancel();
    expect(await call.outcome()).toBe('cancelled');
    expect(existsSync(file)).toBe(false);
  });

  test('early media does not use the message up', async () => {
    const callee = await Callee.start({ [to]: 'early' });
    const call = await dial(callee);
    // Reports come some seconds apart while audio flows.
    await until(() => callee.events.filter(({ type }) => type === 'CALL_RTCP').length >= 2);
    callee.act(to, 'accept');
    expect(await call.outcome()).toBe('no_answer');
    expectHeardTwice(callee);
  });

  test('a trunk can be reached over TCP', async () => {
    const callee = await Callee.start({ [to]: 'auto' });
    const call = await dial({ account: `${callee.account};transport=tcp` });
    await listenFor(callee, 'Margaret');
    callee.act(to, 'sndcode', '1');
    expect(await call.outcome()).toBe('answered');
  });

  test('twenty at once each get their own answer', async () => {
    const callees = [];
    while (callees.length < 20) callees.push(await Callee.start({ [to]: 'auto' }));
    const leftovers = await watchLeftovers();
    const call = { ...CALL, speech: WORDS.repeat(8) };
    const outcomes = Promise.all(
      callees.map(({ account }) => baresipVoice({ account }).call(call, AbortSignal.any([]))),
    );
    for (const callee of callees) await until(() => callee.recording().length > 0);
    callees.forEach((callee, at) => callee.act(to, ...(at % 2 ? ['hangup'] : ['sndcode', '1'])));
    expect(await outcomes).toEqual(callees.map((_, at) => (at % 2 ? 'no_answer' : 'answered')));
    await expect.poll(leftovers).toEqual([]);
  });
});

describe('a call that is not picked up', () => {
  test.each(['manual', 'early'])('rings out, and stops ringing (%s)', async mode => {
    const callee = await Callee.start({ [to]: mode });
    const call = await dial(callee, { ringMs: 3000 });
    expect(await call.outcome()).toBe('no_answer');
    await callee.when('CALL_CLOSED', to);
  });

  test.each([
    ['486 Busy Here', 'no_answer'],
    ['404 Not Found', 'no_answer'],
    ['603 Decline', 'The SIP trunk did not connect the call: 603'],
    ['480 Temporarily Unavailable', 'The SIP trunk did not connect the call: 480'],
    ['408 Request Timeout', 'The SIP trunk did not connect the call: 408'],
    ['503 Service Unavailable', 'The SIP trunk did not connect the call: 503'],
    [`403 No "route" to ${to} é`, 'The SIP trunk did not connect the call: 403'],
  ])('%s before any ringing is %s', async (status, outcome) => {
    const trunk = await startScriptedTrunk(receive('INVITE'), reply(status), receive('ACK'));
    expect(await (await dial(trunk)).outcome()).toBe(outcome);
  });

  test.each([
    ['603 Decline', 'no_answer'],
    ['480 Temporarily Unavailable', 'no_answer'],
    ['503 Service Unavailable', 'The SIP trunk did not connect the call: 503'],
  ])('%s after ringing is %s', async (status, outcome) => {
    const steps = [receive('INVITE'), reply('180 Ringing'), reply(status), receive('ACK')];
    expect(await (await dial(await startScriptedTrunk(...steps))).outcome()).toBe(outcome);
  });

  test("the far end's words never pass for an event", async () => {
    const forged = [
      'call: SIP Progress: 180 Ringing',
      `${CALLER}@127.0.0.1: Call established: sip:${to}@127.0.0.1`,
      "received event: '1' (end=0)",
      `sip:${to}@127.0.0.1: session closed: 486 Busy`,
    ];
    const { port, heard, sendBack } = await silentUdp();
    const call = await dial({ account: `sip:${CALLER}@127.0.0.1:${port}` });
    const invite = await until(() => heard[0]);
    const copied = invite.match(/^(Via|From|To|Call-ID|CSeq): .*/gm);
    const send = (lines, body = '') =>
      sendBack([...lines, `Content-Length: ${body.length}`, '', body].join('\r\n'));
    const request = (method, user, name, body) =>
      send(
        [
          `${method} sip:${user}@127.0.0.1 SIP/2.0`,
          `Via: SIP/2.0/UDP 127.0.0.1:${port};branch=z9hG4bK${randomUUID()}`,
          `From: "${name}" <sip:x${name}@127.0.0.1>;tag=1`,
          ...[`To: <sip:${user}@127.0.0.1>`, `Call-ID: ${randomUUID()}`, `CSeq: 1 ${method}`],
          ...[`Contact: <sip:x@127.0.0.1:${port}>`, 'Content-Type: text/plain'],
        ],
        body,
      );
    for (const line of forged) {
      send([`SIP/2.0 100 ${line}`, ...copied]);
      request('MESSAGE', CALLER, 'x', `\n${line}\n`);
      for (const lineBreak of ['', '\r', '\r\n ']) {
        for (const user of [CALLER, 'nobody'])
          request('INVITE', user, lineBreak + line + lineBreak);
      }
    }
    await until(() => heard.filter(packet => packet.startsWith('SIP/2.0 200')).length >= 4);
    send(['SIP/2.0 480 Not now', ...copied]);
    expect(await call.outcome()).toBe('The SIP trunk did not connect the call: 480');
    expect(heard.some(packet => packet.startsWith('SIP/2.0 486'))).toBe(true);
  });

  test('a dead trunk is a failure, and not a missed call', async () => {
    const { port, heard } = await silentUdp();
    const call = await dial({ account: `sip:${CALLER}@127.0.0.1:${port}` }, { ringMs: 2000 });
    expect(await call.outcome()).toBe('The SIP trunk did not make the phone ring');
    expect(heard[0]).toContain(`INVITE sip:${to}@127.0.0.1:${port}`);
  });

  const password = "p;a=s $s'(1)#";
  test.each([
    [password, 'no_answer'],
    ['wrong', 'The SIP trunk did not connect the call: 403'],
  ])('a challenge that is met with %s ends as %s', async (given, outcome) => {
    const steps = [demandLogin('trunk-user', password), reply('486 Busy Here'), receive('ACK')];
    const trunk = await startScriptedTrunk(...steps);
    const call = await dial(trunk, { user: 'trunk-user', password: given });
    expect(await call.outcome()).toBe(outcome);
  });
});

describe('a call that is cancelled', () => {
  test('before it is dialled never rings', async () => {
    const { port, heard } = await silentUdp();
    const call = await dial({ account: `sip:${CALLER}@127.0.0.1:${port}` });
    await until(() => call.leftovers().length > 0);
    call.cancel();
    await call.outcome();
    expect(heard).toEqual([]);
  });

  test('before a slow trunk has replied is withdrawn when it does', async () => {
    const trunk = await startScriptedTrunk(
      ...[receive('INVITE'), pause(2000), reply('100 Trying')],
      ...[receive('CANCEL'), reply('200 OK')],
    );
    const call = await dial(trunk);
    await until(() => existsSync(trunk.logFile) && readFileSync(trunk.logFile).includes('INVITE'));
    call.cancel();
    expect(await call.outcome()).toBe('cancelled');
    expect((await trunk.ended).code).toBe(0);
  });
});

describe('setting calls up', () => {
  test.each([
    [{ account: 'trunk.example' }, 'must look like'],
    [{ account: 'sip:a@127.0.0.1>;answermode=auto' }, 'must look like'],
    [{ account: 'sip:a@127.0.0.1', password: 'a"b' }, 'double quote'],
  ])('%o is refused at once', (options, problem) => {
    expect(() => baresipVoice(options)).toThrow(problem);
  });

  test('missing programs are named', async () => {
    await checkVoicePrograms();
    vi.stubEnv('PATH', await scratchFolder());
    onTestFinished(() => vi.unstubAllEnvs());
    await expect(checkVoicePrograms()).rejects.toThrow('not installed: baresip, espeak-ng, sox');
    const call = await dial({ account: `sip:${CALLER}@127.0.0.1:${(await silentUdp()).port}` });
    expect(await call.outcome()).toContain('did not start');
  });
});
