import { emailOf, newFamily, newPhone, passOnPhones, phoneOf, until, world } from './support';
import { answerInstead } from './support/answers';

const PLACE = { lat: 51.15, lng: 0.88 };

/** Someone who has looked at Home for long enough that the phone has saved it. */
async function withHomeSaved(name) {
  const family = await newFamily({ watch: PLACE });
  const phone = await phoneOf(family[name]);
  await phone.tap('Margaret');
  await phone.sees('51.15000, 0.88000', 'No events yet');
  await until(() => phone.saved.includes('"lat":51.15'));
  return { ...family, phone };
}

test('a slow server shows a spinner, times out after 15 s, and offers a retry', async () => {
  const { ben } = await newFamily();
  const phone = await phoneOf(ben);
  await phone.tap('Margaret');
  await phone.sees('No events yet');
  await world.fault('api', 'delay', 60_000);
  await phone.tap('Fall detection');
  await phone.waitFor(() => phone.front.queryByLabelText('Loading fall detection'), 'a spinner');

  passOnPhones(10);
  await world.settle();
  expect(phone.text).not.toContain('Could not load');
  passOnPhones(5);
  await phone.sees('Could not load fall detection', 'Try again');

  await world.fault('api', 'none');
  phone.tapAnyway('Try again');
  // The app also retries by itself, and the stand-in may be holding such a request.
  await world.skip(60);
  await phone.sees('Medium is confirmed');
});

test('a form that times out says so, and can be sent again', async () => {
  const phone = await newPhone();
  phone.open();
  await phone.fill({ Email: emailOf('Anna') });
  await world.fault('api', 'delay', 60_000);
  await phone.tap('Send code');
  await phone.waitFor(() => phone.front.queryByRole('button', { busy: true }), 'a busy button');
  await world.settle();
  passOnPhones(15);
  await phone.sees('The server took too long to answer, so this may or may not have gone through');

  await world.fault('api', 'none');
  await phone.tap('Send code');
  await phone.sees('Check your email');
});

test('the last status and position survive a restart offline, marked with their age, and Call watch works', async () => {
  const { phone, phoneNumber } = await withHomeSaved('ben');
  phone.kill();
  phone.goOffline();
  passOnPhones(10 * 60 + 20);
  phone.open();

  await phone.sees('Offline, last updated 10 min ago', 'Margaret', '84%', 'Was online');
  await phone.tap('Margaret');
  await phone.sees('Offline, last updated', 'Last known position', '51.15000, 0.88000');
  await phone.tap('Call watch');
  expect(phone.opened).toEqual([`tel:${phoneNumber}`]);

  phone.goOnline();
  await phone.stopsSeeing('Offline, last updated');
  await phone.sees('Online');
});

test('offline, a claim is disabled and never queued, and the watch can still be called', async () => {
  const { anna, watch, phoneNumber, latestAlert } = await newFamily();
  await watch.sos();
  const phone = await phoneOf(anna);
  await phone.sees("I'm on it");
  phone.goOffline();

  await phone.sees('Offline, last updated', 'You are offline, so you cannot respond here.');
  expect(phone.control("I'm on it")).toBeDisabled();
  expect(phone.control('Resolve')).toBeDisabled();
  phone.tapAnyway("I'm on it");
  await phone.tap('Call watch');
  expect(phone.opened).toEqual([`tel:${phoneNumber}`]);

  phone.goOnline();
  await phone.stopsSeeing('Offline, last updated');
  await phone.reachFor("I'm on it");
  expect(await latestAlert()).toMatchObject({ state: 'open', claimedBy: null });
});

test('a claim tapped as the signal drops is reported as unknown and then as lost, and is not sent later', async () => {
  const { ben, watch, latestAlert } = await newFamily();
  await watch.sos();
  const phone = await phoneOf(ben);
  const claim = await phone.reachFor("I'm on it");
  phone.goOffline();
  claim();
  await phone.sees('Your claim may have been recorded');

  phone.goOnline();
  await phone.stopsSeeing('Offline, last updated');
  await phone.sees('Your claim has not reached the server so far. Try again.');
  await phone.reachFor("I'm on it");
  expect(await latestAlert()).toMatchObject({ state: 'open', claimedBy: null });
});

test('an SOS sent while the phone is offline rings when it is back', async () => {
  const { ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  phone.goOffline();
  await phone.sees('Offline, last updated');
  await watch.sos();
  phone.goOnline();
  await phone.notification('Margaret pressed SOS');
});

test('signing in offline says that the server cannot be reached, and keeps what was typed', async () => {
  const phone = await newPhone();
  phone.goOffline();
  phone.open();
  await phone.fill({ Email: 'anna@example.com' });
  await phone.tap('Send code');
  await phone.sees('The server cannot be reached');
  expect(await phone.field('Email')).toHaveDisplayValue('anna@example.com');
});

test('signing out wipes the cache and the session, and stops the pushes', async () => {
  const { phone, ben, watch } = await withHomeSaved('ben');
  await phone.tap('Back', 'Account', 'Sign out', 'Sign out and stop alerts');
  await phone.sees('Send code');
  passOnPhones(5);

  expect(phone.text).not.toContain('You were signed out');
  expect(phone.saved).toBe('');
  expect(phone.keychain.has('session-token')).toBe(false);
  await watch.sos();
  expect(await ben.pushes({ priority: 'high' })).toEqual([]);
});

test('a session that the server ends wipes the cache, and says that alerts have stopped', async () => {
  const { phone, ben } = await withHomeSaved('ben');
  await ben.delete('sign-in/sessions/current');
  await phone.sees('You were signed out', 'Alerts cannot reach this phone');
  expect(phone.saved).toBe('');
});

test('a member who was removed while offline loses the watch from the screen and the cache', async () => {
  const { phone, anna, ben, watchId } = await withHomeSaved('ben');
  phone.goOffline();
  await phone.sees('Offline, last updated');
  await anna.delete(`watches/${watchId}/members/${ben.id}`);
  phone.goOnline();

  await phone.sees('You no longer have access to this watch');
  await until(() => !/Margaret|51\.15/.test(phone.saved));
  await phone.tap('Back');
  await phone.sees('No watch yet');
});

test('a refusal as no longer a member wipes the watch by itself, with no new list to go by', async () => {
  const { phone, watchId } = await withHomeSaved('ben');
  answerInstead('watches', 503, { code: 'unavailable' });
  answerInstead(`watches/${watchId}/fall-sensitivity`, 403, { code: 'not_a_member' });
  await phone.tap('Fall detection');

  await phone.sees('You no longer have access to this watch');
  await until(() => !/Margaret|51\.15/.test(phone.saved));
});

test("offline, the keyboard's return key sends a form no more than its button does", async () => {
  const { anna } = await newFamily();
  const phone = await phoneOf(anna);
  await phone.tap('Account');
  await phone.fill({ 'Your name': 'Annie' });
  phone.goOffline();
  await phone.sees('You are offline, so this cannot be sent.');
  const fetched = jest.spyOn(globalThis, 'fetch');
  const changes = () => fetched.mock.calls.filter(([, request]) => request?.method === 'PATCH');
  await phone.enter('Your mobile number (optional)');
  await world.settle();
  expect(changes()).toHaveLength(0);

  phone.goOnline();
  await phone.reachFor('Save');
  await phone.enter('Your mobile number (optional)');
  await phone.hears('Saved.');
  expect(changes()).toHaveLength(1);
  fetched.mockRestore();
});
