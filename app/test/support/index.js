/**
 * Each phone in a test runs the whole app from its root component, talking over HTTP and a
 * WebSocket to a stand-in process. Only native-modules.js is pretend.
 *
 *     const { anna, watch } = await newFamily();
 *     const phone = await phoneOf(anna);
 *     await watch.sos();
 *     await phone.tapNotification('Margaret pressed SOS');
 *     await phone.tap("I'm on it");
 *     await phone.sees('You are on it');
 *
 * A file's tests share one stand-in, each with people of its own. A test fails on a text or a call
 * that it did not expect, and on any warning from React.
 */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnWorld } from '../../../test/support/stand-in-process.js';
import { until } from '../../../test/support/until.js';
import { Phone } from './phone';
import { Signal } from './signal';

export { until };

const FAULT_TARGETS = ['api', 'command', 'claim', 'push', 'sms', 'voice', 'mail'];

/**
 * The stand-in, as in the server's tests.
 * @type {import('../../../test/support/world.js').World}
 */
export let world;
let folder, domain, phones, families;

/** An address that no earlier test has used. */
export const emailOf = name => `${name.toLowerCase()}@${domain}`;

/** Takes and returns what `world.family` does. Its people call the API without an app. */
export async function newFamily(options) {
  const family = await world.family(options);
  families.push(family);
  return family;
}

/** A fresh install, not yet opened. The options are those of `Phone`. */
export async function newPhone(options) {
  const phone = new Phone(await Signal.to(world), options);
  phones.push(phone);
  return phone;
}

/** The open app of someone from `newFamily` or `world.signIn`, on the list or an emergency. */
export async function phoneOf(person, options) {
  const phone = await newPhone(options);
  phone.keychain.set('session-token', person.token);
  phone.keychain.set('device-token', person.pushToken);
  phone.open();
  await phone.sees(/^(Pair a watch|Timeline)$/);
  return phone;
}

/** Moves the clock of every phone on, which runs the app's timers. The stand-in's is `world.skip`. */
export function passOnPhones(seconds) {
  jest.advanceTimersByTime(seconds * 1000);
}

async function startWorld() {
  const databaseUrl = join(folder, `${randomUUID()}.sqlite`);
  world = await spawnWorld(join(__dirname, '../../..'), { databaseUrl });
  const signIn = world.signIn.bind(world);
  world.signIn = (name, options) => signIn(name, { email: emailOf(name), ...options });
}

/** Leaves nothing that could escalate during a later test. */
async function tidyWorld() {
  for (const target of FAULT_TARGETS) await world.fault(target, 'none');
  await world.expectQuiet();
  for (const { owner, watchId } of families) {
    const { body: watch } = await owner.request('GET', `watches/${watchId}`);
    for (const { id } of watch.openAlerts ?? []) await owner.post(`alerts/${id}/resolve`);
  }
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'family-sos-app-'));
});

beforeEach(async () => {
  domain = `${randomUUID().slice(0, 8)}.example.com`;
  phones = [];
  families = [];
  if (!world) await startWorld();
});

afterEach(async () => {
  for (const phone of phones) phone.kill();
  await Promise.all(phones.map(phone => phone.signal.close()));
  try {
    await tidyWorld();
  } catch (error) {
    // The next test gets a new stand-in, so that only this one fails.
    await world.server?.stop();
    world = undefined;
    throw error;
  }
});

afterAll(async () => {
  await world?.close();
  await rm(folder, { recursive: true, force: true });
});
