import { inspect } from 'node:util';
import { describe, expect, test } from 'vitest';
import { kannelSms } from '@family-sos/backend';
import { CALLER as from } from './support/callee.js';
import { discardReceipts, KANNEL_PASSWORD, startKannel } from './support/kannel.js';
import { deadPort } from './support/servers.js';
import { startSkipping, linesOf } from './support/worlds.js';

const to = '+447700900001';
const UCS_2 = 8;

async function send(url, text, number = to) {
  const sms = kannelSms({ url, from, receiptsUrl: await discardReceipts() });
  return sms.send({ id: 'test', to: number, text }, new AbortController().signal);
}

describe('texts through Kannel', () => {
  test('arrive whole, whatever their length and script', async () => {
    const { url, carrier } = await startKannel();
    const link = 'https://maps.example/?mlat=51.14648&mlon=0.87376#map=17/51.14648/0.87376';
    const ascii = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
    const gsm = [
      'Margaret pressed SOS. 100% + more & %d %s',
      `${'Margaret pressed SOS. '.repeat(15)}${link}`,
      `${ascii.replace('`', '')}\n£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€`,
      `x${'[€]'.repeat(70)}`,
    ];
    const other = [
      'O’Brien pressed SOS',
      'A ` backtick, and ç',
      `${'Bà Nguyễn Thị Hoa, Бабушка, 奶奶, جدتي. '.repeat(12)}${link}`,
      '👵'.repeat(80),
    ];
    for (const [index, text] of [...gsm, ...other].entries()) {
      const number = `+44770090000${index}`;
      expect(await send(url, text, number)).toBe('sent');
      const arrived = await carrier.textTo(number);
      expect(arrived).toMatchObject({ from, text });
      expect(arrived.dataCoding === UCS_2, text).toBe(other.includes(text));
    }
  });

  test('count as sent when Kannel replies at once', async () => {
    const { url } = await startKannel({ immediate: true });
    expect(await send(url, 'Margaret pressed SOS. '.repeat(15))).toBe('sent');
  });

  test('a contact who replies is told that nobody reads it', async () => {
    const { url, carrier } = await startKannel();
    await send(url, 'Margaret pressed SOS.');
    (await carrier.textTo(to)).reply('On my way');
    await expect.poll(() => carrier.texts[1]?.text).toMatch(/^Nobody reads replies/);
  });

  test('the probe sees a wrong password and a lost carrier, and sends nothing', async () => {
    const { url, statusUrl, carrier } = await startKannel({ isLinkUp: false });
    const probe = options =>
      kannelSms({ url, from, receiptsUrl: '', ...options })
        .probe(new AbortController().signal)
        .catch(error => error.message);
    expect(await probe()).toBeUndefined();
    expect(await probe({ url: `${url}-not` })).toContain('wrong user or password');
    expect(await probe({ statusUrl: `${statusUrl}-not` })).toContain('did not show its status');
    expect(await probe({ statusUrl })).toContain('link to the carrier is down');
    carrier.isUp = true;
    await expect.poll(() => probe({ statusUrl })).toBeUndefined();
    expect(carrier.texts).toEqual([]);
  });

  test('a failure names its cause, and no password, number or text', async () => {
    const { url } = await startKannel();
    const dead = Object.assign(new URL(url), { port: await deadPort() }).href;
    for (const [address, cause] of [
      [`${url}-not`, 'wrong user or password'],
      [url.replace('sendsms', 'other'), 'HTTP 404'],
      [dead, 'could not be reached'],
    ]) {
      const error = await send(address, 'Margaret').catch(error => error);
      expect(error.message).toContain(cause);
      expect(inspect(error)).not.toMatch(new RegExp(`${KANNEL_PASSWORD}|7700900|Margaret`));
    }
  });

  test.each(['127.0.0.1:13013', 'http://sos:secret@127.0.0.1:13013/cgi-bin/sendsms'])(
    '%s is refused at once',
    url => expect(() => kannelSms({ url, from, receiptsUrl: '' })).toThrow('?username=USER'),
  );
});

describe("Kannel's receipts", () => {
  async function escalate({ url, carrier }, contacts, before = () => undefined) {
    const world = await startSkipping(receiptsUrl => ({
      sms: kannelSms({ url, from, receiptsUrl }),
    }));
    const family = await world.family({ people: ['Anna'], contacts });
    await before(family);
    await family.watch.sos();
    await world.skip(120);
    const texts = () => linesOf(family, 'sms');
    return { world, family, carrier, texts };
  }

  test('show each text as delivered, undeliverable, expired or refused', async () => {
    const kannel = await startKannel();
    const { world, family, carrier, texts } = await escalate(kannel, 5, ({ contacts }) =>
      kannel.carrier.barred.add(contacts[3].phone),
    );
    for (const [index, state] of ['DELIVRD', 'UNDELIV', 'EXPIRED'].entries()) {
      (await carrier.textTo(family.contacts[index])).report(state);
    }
    const failed = 'failed: the network could not deliver it';
    await expect
      .poll(texts)
      .toEqual([
        'Text to Ruth: delivered',
        `Text to David: ${failed}`,
        `Text to Priya: ${failed}`,
        `Text to Tom: ${failed}`,
        'Text to Ines: sent',
      ]);
    expect(world.logged.join('')).not.toMatch(/kannel-secret|7700900|Margaret|text-receipts/);
  });

  test("show a member's text as delivered", async () => {
    const { carrier, texts } = await escalate(await startKannel(), 0, ({ anna }) =>
      anna.patch('me', { phone: to }),
    );
    (await carrier.textTo(to)).report('DELIVRD');
    await expect.poll(texts).toEqual(['Text to Anna: delivered']);
  });

  test('a text is queued while the carrier link is down, and sent once it is back', async () => {
    const { family, carrier, texts } = await escalate(await startKannel({ isLinkUp: false }), 1);
    await expect.poll(texts).toEqual(['Text to Ruth: queued, not sent yet']);
    expect((await family.latestAlert()).steps[0].status).toBe('pending');
    const failing = async () => (await family.anna.get('channels')).failing;
    await expect.poll(failing).toEqual(['sms']);
    carrier.isUp = true;
    await expect.poll(texts).toEqual(['Text to Ruth: sent']);
    await expect.poll(failing).toEqual([]);
    expect(carrier.texts).toHaveLength(1);
  });
});
