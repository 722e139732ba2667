import { newFamily, passOnPhones, phoneOf, until, world } from './support';

const UNANSWERED = 'Margaret · SOS · Nobody has responded';
const HOUR_S = 3600;

test('resumed after 3 h on a stalled network, Home says at once that it was online', async () => {
  const { ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  await phone.tap('Margaret');
  await phone.sees(/^Online$/, 'No events yet', 'updated just now');
  phone.putAway();
  phone.signal.stall();
  await watch.disconnect();
  // No timer runs while the app sleeps.
  jest.setSystemTime(Date.now() + 3 * HOUR_S * 1000);
  phone.open();

  await phone.sees(/^Was online$/, 'Last seen 3 h ago', 'Last known position');
  expect(phone.text).not.toContain('Offline');
  await phone.sees('Updating, last updated 3 h ago');
  phone.signal.flow();
  await phone.sees(/^Offline$/, 'Last seen just now');
  await phone.stopsSeeing('last updated');
});

test('a watch with no open connection reads Offline, as Find my watch says, though it was just heard', async () => {
  const { ben, watch, watchId } = await newFamily();
  const phone = await phoneOf(ben);
  await phone.sees(/^Online$/);
  await watch.disconnect();
  await phone.sees(/^Offline$/, 'Last seen just now');
  expect(await ben.get(`watches/${watchId}`)).toMatchObject({ online: true, connected: false });
  await phone.tap('Margaret', 'Find my watch');
  await phone.sees(/^Offline$/, 'Last seen just now', /^Watch offline$/);
  await watch.connect();
  await phone.sees(/^Online$/);
});

test('an emergency is in sight on a form, in a sheet and on another alert', async () => {
  const { anna, watch, latestAlert } = await newFamily({ people: ['Anna'] });
  const other = await newFamily({ wearerName: 'Walter', people: ['Dev'] });
  await world.join(other.watchId, other.dev, anna);
  const phone = await phoneOf(anna);
  await phone.tap('Margaret', 'Emergency contacts', '1. Ruth');
  await phone.fill({ "Contact's name": 'Ruthie' });
  await watch.sos();
  await phone.reachFor(UNANSWERED);
  await phone.tap('Delete contact');
  await phone.sees('Delete Ruth?');
  await phone.tap(UNANSWERED);
  await phone.sees('Margaret pressed SOS', "I'm on it");
  expect(phone.text).not.toContain(UNANSWERED);

  await anna.post(`alerts/${(await latestAlert()).id}/resolve`);
  await phone.sees('Resolved by you');
  await other.watch.sos();
  await watch.sos();
  await phone.sees('Resolved by you', UNANSWERED, 'Walter · SOS · Nobody has responded');
  await phone.tap(/^Walter · SOS/);
  await phone.sees('Walter pressed SOS', UNANSWERED);
  await phone.tap('Back', 'Keep');
  expect(await phone.field("Contact's name")).toHaveDisplayValue('Ruthie');
});

test('someone who joins during an emergency sees it on the next step', async () => {
  const { anna, watch, watchId } = await newFamily({ people: ['Anna'] });
  const { code } = await anna.post(`watches/${watchId}/invites`);
  const cara = await world.signIn('Cara');
  await cara.delete('devices/current');
  const notifications = { token: 'never' };
  const phone = await phoneOf({ ...cara, pushToken: undefined }, { notifications });
  await phone.sees('No watch yet');
  await until(async () => (await cara.get('devices/current')).registered);
  await watch.sos();
  await phone.tap('Enter invite code');
  await phone.fill({ 'Invite code': code });
  await phone.tap('Join family');
  await phone.sees('Your number');
  await phone.tap(UNANSWERED);
  await phone.reachFor("I'm on it");
});

test('offline, Home has the newest position though it was never open, and Call watch outlasts it', async () => {
  const { ben, watch, phoneNumber } = await newFamily();
  const phone = await phoneOf(ben);
  await world.skip(10);
  await watch.set({ lat: 51.25, lng: 0.99 });
  await until(() => phone.saved.includes('"lat":51.25'));
  phone.kill();
  phone.goOffline();
  phone.open();
  await phone.tap('Margaret');
  await phone.sees('Offline, last updated', '51.25000, 0.99000');

  phone.kill();
  passOnPhones(8 * 24 * HOUR_S);
  phone.open();
  await phone.tap('Margaret', 'Call watch');
  expect(phone.opened).toEqual([`tel:${phoneNumber}`]);
  expect(phone.text).not.toContain('51.25');
  await until(() => !phone.saved.includes('"lat"'));
  expect(phone.saved).toContain(phoneNumber);
});
