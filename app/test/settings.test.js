import { newFamily, phoneOf, until, world } from './support';
import { PICTURE, photosOn, takePhoto } from './support/pictures';

async function settingsOf(person, options) {
  const phone = await phoneOf(person, options);
  await phone.tap('Margaret', 'Settings');
  await phone.sees('Low-battery alert');
  return phone;
}

test('an owner sets the low-battery threshold, and is told when it cannot be sent', async () => {
  const { anna, watchId } = await newFamily();
  const phone = await settingsOf(anna);
  await phone.tap(/^Low-battery alert/, /^30%/);
  phone.goOffline();
  await phone.sees('You are offline, so this cannot be sent.');
  expect(phone.control('Save')).toBeDisabled();

  phone.goOnline();
  await phone.tap('Save');
  await phone.sees('At 30% or less');
  expect(await anna.get(`watches/${watchId}`)).toMatchObject({ lowBatteryPct: 30 });
});

test("an owner changes the wearer's details, and the family sees the photo come and go", async () => {
  const { anna, ben } = await newFamily();
  const bens = await phoneOf(ben);
  const phone = await settingsOf(anna);
  await phone.tap(/^Wearer details/);
  await phone.fill({
    "Wearer's name": ' Peggy ',
    'Watch phone number': '0044 7700 900999',
    'Time zone': 'BST',
  });
  await takePhoto(phone, 'Add a photo');
  await phone.tap('Save');
  await phone.sees('Choose a place from the list.');
  await phone.fill({ 'Time zone': 'new york' });
  await phone.tap(/^New York$/, 'Save');
  await phone.sees('Peggy\n+447700900999\nNew York time');
  await bens.sees('Peggy');
  const photo = await until(() => photosOn(bens)[0]);
  await until(() => bens.saved.includes(photo));

  await phone.tap(/^Wearer details/, 'Remove photo', 'Save');
  await until(() => photosOn(bens).length === 0 && !bens.saved.includes(photo));
});

test('a photo that fails to save is kept in the form, with the reason', async () => {
  const { anna } = await newFamily();
  const phone = await settingsOf(anna);
  await phone.tap(/^Wearer details/);
  await takePhoto(phone, 'Add a photo', Buffer.from('a damaged picture'));
  await phone.tap('Save');
  await phone.sees('The photo was not saved.', 'Change photo');
  await phone.tap('Back');
  await phone.sees('Discard what you typed?');
});

test('the photo is fetched once, shows offline, and is wiped when the watch is unpaired', async () => {
  const { anna, ben, watch, watchId } = await newFamily();
  await anna.request('PUT', `watches/${watchId}/photo`, PICTURE, { 'content-type': 'image/png' });
  const fetched = jest.spyOn(globalThis, 'fetch');
  const phone = await phoneOf(ben);
  const photo = await until(() => photosOn(phone)[0]);
  await watch.set({ batteryPct: 61 });
  await phone.sees('61%');
  expect(fetched.mock.calls.filter(([url]) => url.endsWith('/photo'))).toHaveLength(1);
  fetched.mockRestore();

  await until(() => phone.saved.includes(photo));
  phone.kill();
  phone.goOffline();
  phone.open();
  await phone.sees('Offline, last updated');
  expect(photosOn(phone)).toEqual([photo]);

  await anna.delete(`watches/${watchId}`);
  phone.goOnline();
  phone.open();
  await phone.sees('No watch yet');
  await until(() => !phone.saved.includes(photo));
});

test('a member reads the settings, and saves the number once however often they tap', async () => {
  const { ben, phoneNumber } = await newFamily();
  const phone = await settingsOf(ben, { contacts: 'denied' });
  await phone.sees('At 20% or less', 'Only an owner can change');
  for (const name of [/^Low-battery/, /^Wearer details/, /^Unpair/]) {
    expect(phone.control(name)).toBeNull();
  }

  await phone.tap(/^Save number/);
  await phone.sees('not allowed to use your contacts', 'Open phone settings');
  phone.addressBook.permission.allowInSettings();
  await phone.tap(/^Save number/, /^Save number/);
  await phone.hears('Saved to your contacts.');
  await phone.tap(/^Save number/);
  await phone.hears('already in your contacts');
  expect(phone.addressBook.contacts).toMatchObject([{ phones: [{ number: phoneNumber }] }]);
});

test('a number that a contact holds without its country code is not saved again, and a blank one is passed over', async () => {
  const { anna, phoneNumber } = await newFamily();
  const phone = await settingsOf(anna);
  const national = phoneNumber.replace('+447700', '07700 ');
  phone.addressBook.contacts.push({}, { phones: [{}, { number: national }] });
  await phone.tap(/^Save number/);
  await phone.hears('already in your contacts');
  expect(phone.addressBook.contacts).toHaveLength(2);
});

test('unpairing asks first, is refused during an emergency, and tells the family', async () => {
  const { anna, ben, watch, latestAlert } = await newFamily();
  await watch.sos();
  const { id } = await latestAlert();
  await ben.post(`alerts/${id}/claim`);
  const phone = await phoneOf(anna);
  await phone.sees('Timeline');
  await phone.tap('Back', /Last seen/, 'Settings', /^Unpair watch/);
  await phone.sees("Unpair Margaret's watch?", 'erased for good');
  await phone.tap('Unpair and erase');
  await phone.sees('Margaret has an unresolved emergency');

  await ben.post(`alerts/${id}/resolve`);
  const bens = await phoneOf(ben);
  await phone.tap('Unpair and erase');
  await phone.sees('No watch yet');
  await bens.tapNotification("Anna unpaired Margaret's watch");
  await bens.sees('No watch yet');
  await until(() => !phone.saved.includes('Margaret'));
});

test('crash reports get the user id until sign-out, and nothing at all without a DSN', async () => {
  const anna = await world.signIn('Anna');
  const plain = await phoneOf(anna);
  const reporting = await phoneOf(anna, { build: { sentryDsn: 'https://key@sentry.test/1' } });
  await until(() => reporting.crashReportUsers[0]);
  await anna.delete('sign-in/sessions/current');
  await until(() => reporting.crashReportUsers.length === 2);
  expect(reporting.crashReportUsers).toEqual([{ id: anna.id }, null]);
  expect(plain.crashReportUsers).toEqual([]);
});
