import { expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

const other = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const askForText = (world, person) =>
  world.textedCode(person.phone, () => person.post('me/phone/codes'));

async function answerTo(person, path, body) {
  const answer = await person.request('POST', path, body);
  return answer.status < 300 ? 'ok' : answer.body.code;
}

const tryCode = (person, code) => answerTo(person, 'me/phone/verification', { code });

test('a texted code verifies a number once, until the number is changed', async () => {
  const world = await startWorld();
  const { anna, ben, watchId } = await world.family({ watch: 'none' });
  await ben.delete('devices/current');
  const wayToBen = async () => (await anna.get(`watches/${watchId}/members`))[1].reachedBy;
  expect(await answerTo(ben, 'me/phone/codes')).toBe('invalid_input');
  expect(await wayToBen()).toBe('email');
  await world.saveNumber(ben);
  expect(await wayToBen()).toBe('text');

  const code = await askForText(world, ben);
  expect(await tryCode(ben, other(code))).toBe('wrong_code');
  await world.saveNumber(anna, ben.phone);
  expect(await tryCode(anna, code)).toBe('wrong_code');
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)} `;
  expect(await ben.post('me/phone/verification', { code: typed })).toMatchObject({
    phone: ben.phone,
    phoneVerified: true,
  });
  expect(await wayToBen()).toBe('call');
  expect(await tryCode(ben, code)).toBe('wrong_code');

  const sameNumber = ben.phone.replace('+44', '0044 (0)');
  const renamed = await ben.patch('me', { displayName: 'Benjamin', phone: sameNumber });
  expect(renamed.phoneVerified).toBe(true);

  const forOldNumber = await askForText(world, ben);
  await world.saveNumber(ben);
  expect(await tryCode(ben, forOldNumber)).toBe('wrong_code');
  expect((await ben.get('me')).phoneVerified).toBe(false);
  expect(await wayToBen()).toBe('text');
});

test('a code lasts 10 minutes and 5 tries, and outlives a resend that fails', async () => {
  const world = await startWorld();
  const { ben } = await world.family({ watch: 'none', numbers: 'saved' });

  const late = await askForText(world, ben);
  await world.skip({ minutes: 10 });
  expect(await tryCode(ben, late)).toBe('wrong_code');

  const guessed = await askForText(world, ben);
  for (let tries = 0; tries < 5; tries++) await tryCode(ben, other(guessed));
  expect(await tryCode(ben, guessed)).toBe('wrong_code');

  const code = await askForText(world, ben);
  await world.fault('sms', 'fail');
  for (let tries = 0; tries < 12; tries++) {
    expect(await answerTo(ben, 'me/phone/codes')).toBe('unavailable');
  }
  expect(await tryCode(ben, code)).toBe('ok');
});

test('a code is spoken to a number that takes no texts, after a trunk fault too', async () => {
  const world = await startWorld();
  const { ben } = await world.family({ watch: 'none', numbers: 'saved' });
  expect(await answerTo(ben, 'me/phone/codes', { by: 'pigeon' })).toBe('invalid_input');
  await world.fault('voice', 'fail');
  await ben.post('me/phone/codes', { by: 'call' });
  expect((await world.expectCall(ben)).state).toBe('failed');
  await world.fault('voice', 'none');
  await world.skip(1);

  const { speech } = await world.expectCall(ben);
  const digits = speech.replace(/\D/g, '');

  expect(digits.slice(6)).toBe(digits.slice(0, 6));
  expect(await tryCode(ben, digits.slice(0, 6))).toBe('ok');
});

test('only a member gets codes, within daily limits that stop no emergency', async () => {
  const world = await startWorld();
  const { anna, ben, watch } = await world.family({ numbers: 'saved', contacts: 0 });
  const stranger = await world.signIn('Stan');
  await world.saveNumber(stranger);
  for (const by of ['text', 'call']) {
    expect(await answerTo(stranger, 'me/phone/codes', { by })).toBe('not_allowed');
  }

  const spent = ben.phone;
  for (let count = 0; count < 10; count++) await askForText(world, ben);
  await world.saveNumber(ben);
  expect(await answerTo(ben, 'me/phone/codes', { by: 'call' })).toBe('too_many_tries');
  await world.saveNumber(anna, spent);
  expect(await answerTo(anna, 'me/phone/codes')).toBe('too_many_tries');

  await watch.sos();
  await world.skip(45);
  await world.expectTexts([anna, ben], 'Margaret pressed SOS');
  const [{ openAlerts }] = await anna.get('watches');
  await anna.post(`alerts/${openAlerts[0].id}/resolve`);

  await world.skip({ days: 1 });
  expect(await tryCode(ben, await askForText(world, ben))).toBe('ok');
});
