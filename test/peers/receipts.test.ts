import { createServer } from 'node:http';
import { describe, expect, test } from 'vitest';
import { kannelSms } from '@family-sos/backend';
import { send } from '../support/http.js';
import { until } from '../support/until.js';
import { listenForTest } from './support/servers.js';
import { startSkipping } from './support/worlds.js';

const [DELIVERED, UNDELIVERABLE, WAITING, ACCEPTED] = [1, 2, 4, 8];

/** One contact's text, held by a gateway that leaves the order of all its answers to the test. */
async function heldText() {
  const requests = [];
  const port = await listenForTest(
    createServer(({ url }, response) =>
      // A request with no receipt address is the probe.
      url.includes('dlr-url') ? requests.push({ url, response }) : response.writeHead(400).end(),
    ),
  );
  const world = await startSkipping(receiptsUrl => ({
    sms: kannelSms({ url: `http://127.0.0.1:${port}/`, from: 'SOS', receiptsUrl }),
  }));
  const family = await world.family({ people: ['Anna'], contacts: 1 });
  await family.watch.sos();
  await world.skip(120);
  const { url, response } = await until(() => requests[0]);
  const callback = new URLSearchParams(url.slice(2)).get('dlr-url');
  const stateNow = async () => {
    const { status, note } = (await family.latestAlert()).steps[0];
    return note ?? status;
  };
  const receipt = async status => {
    expect((await send('GET', callback.replace('%d', status))).status).toBe(200);
    return stateNow();
  };
  const answer = async (status, words) => {
    response.writeHead(status).end(words);
    // The calls, which are off, fail as soon as the answer is recorded.
    await until(async () => (await family.latestAlert()).steps[1].status === 'failed');
    return stateNow();
  };
  return { world, family, requests, callback, stateNow, receipt, answer };
}

describe('a delivery receipt', () => {
  test('never moves a step backwards', async () => {
    const { answer, receipt } = await heldText();
    expect(await answer(202, '3: Queued for later delivery')).toBe('queued');
    for (const [status, state] of [
      [WAITING, 'queued'],
      ['constructor', 'queued'],
      ['1&status=1', 'queued'],
      [ACCEPTED, 'sent'],
      [UNDELIVERABLE, 'undeliverable'],
      [ACCEPTED, 'undeliverable'],
      [DELIVERED, 'delivered'],
      [ACCEPTED, 'delivered'],
      [UNDELIVERABLE, 'delivered'],
    ]) {
      expect(await receipt(status), `after ${status}`).toBe(state);
    }
  });

  test.each([
    [DELIVERED, 202, '0: Accepted for delivery', 'delivered'],
    [UNDELIVERABLE, 202, '0: Accepted for delivery', 'undeliverable'],
    [ACCEPTED, 202, '3: Queued for later delivery', 'sent'],
    [ACCEPTED, 503, 'Sending failed', 'sent'],
  ])('%i stands when %i %s follows, with no second text', async (status, code, words, state) => {
    const { world, requests, answer, receipt } = await heldText();
    await receipt(status);
    expect(await answer(code, words)).toBe(state);
    await world.skip(400);
    expect(requests).toHaveLength(1);
  });

  test('still counts after a claim has cancelled the text', async () => {
    const { family, stateNow, receipt } = await heldText();
    await family.anna.post(`alerts/${(await family.latestAlert()).id}/claim`);
    expect(await stateNow()).toBe('cancelled');
    expect(await receipt(DELIVERED)).toBe('delivered');
  });

  test('cannot be made from what a member sees, or by another server', async () => {
    const [{ world, family, callback, stateNow }, other] = [await heldText(), await heldText()];
    const idIn = url => new URL(url).pathname.split('/').at(-1);
    const [kind, key, signature] = idIn(callback).split('.');
    const alert = await family.latestAlert();
    expect(JSON.stringify(alert)).not.toContain(signature);
    const otherSignature = idIn(other.callback).split('.')[2];
    for (const id of [
      alert.steps[0].id,
      `${kind}.${key}`,
      `${kind}.${key}.`,
      `${kind}.${key}.${otherSignature}`,
      `${kind}.${key}.${'é'.repeat(signature.length)}`,
      idIn(other.callback),
    ]) {
      const path = `text-receipts/${encodeURIComponent(id)}?status=${DELIVERED}`;
      expect((await world.stranger.request('GET', path)).status, id).toBe(404);
    }
    expect(await stateNow()).toBe('pending');
  });
});
