import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function unpaired() {
  const world = await startWorld();
  const anna = await world.signIn('Anna');
  const label = await world.registerWatch();
  const wearer = {
    wearerName: 'Margaret',
    phoneNumber: '+447700900123',
    timeZone: 'Europe/London',
  };
  const pair = (change, phone = anna) =>
    phone.request('POST', 'watches', { ...label, ...wearer, ...change });
  return { world, anna, ...label, pair };
}

describe('pairing', () => {
  test('makes an owner, and shows what the watch has already reported', async () => {
    const { world, anna, imei, pairingCode, pair } = await unpaired();
    await (await world.rawWatch(imei)).heartbeat(61);
    const { body } = await pair({
      imei: imei.replace(/(.{5})/g, '$1 -'),
      pairingCode: ` ${pairingCode.toLowerCase()} `,
    });
    expect(body).toMatchObject({
      imei,
      role: 'owner',
      batteryPct: 61,
      online: true,
      fallStatus: 'pending',
    });
    expect(await anna.get('watches')).toHaveLength(1);
  });

  test('gives an unknown IMEI and a wrong code the same answer, and limits the tries', async () => {
    const { world, pair } = await unpaired();
    const unknown = await pair({ imei: '123456789012345' });
    for (let count = 1; count < 10; count++) {
      expect((await pair({ pairingCode: 'AAAAAAAA' })).body).toEqual(unknown.body);
    }
    expect((await pair()).status).toBe(429);
    await world.skip({ hours: 1 });
    expect((await pair()).status).toBe(201);
  });

  test('can be checked first, with the same answers and under the same limit', async () => {
    const { world, anna, imei, pairingCode, pair } = await unpaired();
    const check = (change, phone = anna) =>
      phone.request('POST', 'watches/label-check', { imei, pairingCode, ...change });
    for (let count = 0; count < 12; count++) expect((await check()).status).toBe(204);
    const { body: wrong } = await pair({ pairingCode: 'AAAAAAAA' });
    expect((await check({ imei: '123456789012345' })).body).toEqual(wrong);
    for (let count = 2; count < 10; count++) {
      expect((await check({ pairingCode: 'AAAAAAAA' })).body).toEqual(wrong);
    }
    expect([(await check()).status, (await pair()).status]).toEqual([429, 429]);

    await world.skip({ hours: 1 });
    await world.setPlan(imei, 'lapsed');
    expect((await check()).body.code).toBe('plan_lapsed');
    await world.setPlan(imei, 'active');
    await pair();
    expect((await check()).body.message).toContain('already in your list');
    expect((await check({}, await world.signIn('Ben'))).body.message).toContain('Ask its owner');
  });

  test('happens once, also when two people try at the same moment', async () => {
    const { world, pair } = await unpaired();
    const ben = await world.signIn('Ben');
    const answers = await Promise.all([pair(), pair({}, ben)]);
    expect(answers.map(answer => answer.body.code).sort()).toEqual(['already_paired', undefined]);
  });

  test('needs an active plan', async () => {
    const { world, imei, pair } = await unpaired();
    await world.setPlan(imei, 'lapsed');
    expect((await pair()).body.code).toBe('plan_lapsed');
  });

  test('an unpaired watch is answered, and none of its positions is kept', async () => {
    const { world, anna, imei, pair } = await unpaired();
    await (await world.rawWatch(imei)).sos();
    const { body } = await pair();
    expect(await anna.get(`watches/${body.id}/positions/latest`)).toEqual({ position: null });
  });
});

describe('an invite', () => {
  async function invited() {
    const world = await startWorld();
    const family = await world.family({ watch: 'none' });
    const { code } = await family.anna.post(`watches/${family.watchId}/invites`);
    const redeem = async (name, typed = code) =>
      (await world.signIn(name)).request('POST', 'invites/redeem', { code: typed });
    return { world, ...family, code, redeem };
  }

  test('lets one person in, and the family is told', async () => {
    const { ben, watchId, code, redeem } = await invited();
    const typed = `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect((await redeem('Cara', typed)).body).toMatchObject({ id: watchId, role: 'member' });
    await ben.expectPush({ title: "Cara joined Margaret's family" });
    expect((await redeem('Dev')).body.message).toContain('has been used');
  });

  test('expires after 7 days', async () => {
    const { world, redeem } = await invited();
    await world.skip({ days: 7 });
    expect((await redeem('Cara')).body.message).toContain('expired');
  });

  test('is not used up by someone who is in the family already', async () => {
    const { redeem } = await invited();
    expect((await redeem('Anna')).body.role).toBe('owner');
    expect((await redeem('Cara')).status).toBe(200);
  });
});

test("another family's ids and unknown ids get the same refusal", async () => {
  const world = await startWorld();
  const { watch, watchId, latestAlert } = await world.family();
  await watch.sos();
  const zed = await world.signIn('Zed');
  const unknown = crypto.randomUUID();
  const { id } = await latestAlert();
  for (const path of [
    `watches/${watchId}`,
    `watches/${unknown}`,
    'watches/%00',
    `alerts/${id}`,
    `alerts/${unknown}`,
  ]) {
    expect(await zed.request('GET', path)).toMatchObject({
      status: 403,
      body: { code: 'not_a_member' },
    });
  }
});
