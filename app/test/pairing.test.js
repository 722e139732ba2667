import { writeLabel } from '@family-sos/contract';
import { newFamily, phoneOf, until, world } from './support';
import { photosOn, takePhoto } from './support/pictures';

const WEARER = { "Wearer's name": 'Margaret', 'Watch phone number': '+44 7700 900123' };
const SCAN_STEP = "Scan the watch's label";

async function beginPairing(options) {
  const anna = await world.signIn('Anna');
  const label = await world.registerWatch();
  const phone = await phoneOf(anna, options);
  await phone.tap('Pair a watch');
  return { anna, phone, label, ...label };
}

async function scanAndDescribe(phone, label) {
  await phone.camera.show(writeLabel(label));
  await phone.fill(WEARER);
}

async function skipOwnNumber(phone) {
  await phone.sees('Get a call in an emergency');
  await phone.tap('Not now');
}

test('acceptance check 2: after a scan, wearer details and one contact, the watch appears with battery and online status', async () => {
  const { anna, phone, label, imei } = await beginPairing();
  await world.pretendWatch(imei, { batteryPct: 73 });
  await scanAndDescribe(phone, label);
  expect(phone.camera.view).toBeNull();
  expect(phone.announced.filter(said => said === 'Label scanned')).toHaveLength(1);
  await takePhoto(phone, 'Add a photo');
  expect([...phone.files.keys()]).not.toContainEqual(expect.stringContaining('Camera'));
  await phone.tap('Pair watch');

  await phone.fill({ "Contact's name": 'Ruth', "Contact's phone number": '0044 7700 900456' });
  await phone.tap('Add contact');
  await phone.sees('+447700900456');
  await phone.tap('Finish', 'Save to contacts');
  await skipOwnNumber(phone);

  await phone.sees('Pair a watch', 'Margaret', 'Online', '73%');
  await until(() => photosOn(phone)[0]);
  expect(phone.addressBook.contacts).toEqual([
    { givenName: "Margaret's watch", phones: [{ label: 'mobile', number: '+447700900123' }] },
  ]);
  expect(await anna.get('watches')).toMatchObject([
    { imei, contactCount: 1, wearerPhotoUrl: expect.any(String) },
  ]);
});

test('another QR code is named as such, and a wrong label is refused at once, beside its field', async () => {
  const { phone, label } = await beginPairing();
  await phone.camera.show('https://example.com/manual');
  await phone.sees('That is a different QR code');

  const wrong = { ...label, pairingCode: 'AAAAAAAA' };
  await phone.camera.show(writeLabel(wrong));
  await phone.seesBeside('Pairing code', 'do not match a watch');
  await phone.camera.show(writeLabel(wrong));
  expect(phone.announced.filter(said => said === 'Label scanned')).toHaveLength(1);

  await scanAndDescribe(phone, label);
  await phone.tap('Pair watch');
  await phone.sees('Add emergency contacts');
});

test('with the camera denied, the label, name and number are taken as people type them', async () => {
  const { anna, phone, imei, pairingCode } = await beginPairing({ camera: 'denied' });
  await phone.sees('The camera is not allowed', 'Type what the label says instead.');
  await phone.fill({ IMEI: imei.slice(1), 'Pairing code': 'abc' });
  await phone.tap('Continue');
  await phone.seesBeside('IMEI', 'The IMEI has 15 digits');
  await phone.seesBeside('Pairing code', 'has 8 letters and digits');

  await phone.fill({
    IMEI: imei.replace(/(\d{5})/g, '$1 - '),
    'Pairing code': ` ${pairingCode.slice(0, 4)}-${pairingCode.slice(4)} `.toLowerCase(),
  });
  await phone.tap('Continue', 'Pair watch');
  await phone.seesBeside("Wearer's name", 'Enter a name.');
  await phone.seesBeside('Watch phone number', 'Enter a phone number.');

  await phone.fill({
    "Wearer's name": '  Bà  <b>Nguyễn</b> ',
    'Watch phone number': '07700 900123',
  });
  await phone.tap('Pair watch');
  await phone.seesBeside('Watch phone number', 'Start with the country code');
  await phone.fill({ 'Watch phone number': '\u202A+44 (0)7700 900-123\u202C' });
  await phone.tap('Pair watch', 'Skip for now');
  await phone.sees('nobody else will be texted or called');
  await phone.tap('Skip anyway', 'Not now');
  await skipOwnNumber(phone);

  await phone.sees('Bà <b>Nguyễn</b>', 'Has not connected yet');
  expect(await anna.get('watches')).toMatchObject([{ imei, phoneNumber: '+447700900123' }]);
  expect(phone.addressBook.permission.status).toBe('undetermined');
});

test("the camera starts once it is allowed in the phone's settings, and says so if it cannot", async () => {
  const { phone, label } = await beginPairing({ camera: 'denied' });
  await phone.tap('Open phone settings');
  expect(phone.opened).toEqual(['app-settings:']);
  phone.camera.permission.allowInSettings();
  phone.open();
  await scanAndDescribe(phone, label);

  phone.camera.broken = true;
  await phone.tap('Add a photo');
  await phone.sees('The camera did not start');
  expect(phone.control('Take photo')).toBeDisabled();
});

test('a lapsed plan and a watch that is already paired are explained, and nothing typed is lost', async () => {
  const taken = await newFamily({ people: ['Zed'], watch: 'none' });
  const { phone, label, imei } = await beginPairing();
  await world.setPlan(imei, 'lapsed');
  await phone.camera.show(writeLabel(taken));
  await phone.sees(SCAN_STEP, 'already paired. Ask its owner for an invite.');
  await phone.camera.show(writeLabel(label));
  await phone.sees(SCAN_STEP, 'no active service plan');

  await world.setPlan(imei, 'active');
  await phone.tap('Continue');
  await phone.fill(WEARER);
  expect(phone.text).not.toContain('already paired');
  await world.setPlan(imei, 'lapsed');
  await phone.tap('Pair watch');
  await phone.sees('no active service plan');
  await phone.tap('Back');
  await phone.sees('Discard what you typed?');
  await world.setPlan(imei, 'active');
  await phone.tap('Keep typing', 'Pair watch');
  await phone.sees('Add emergency contacts');
});

test('a retry after a lost answer carries on, with the photo, a corrected name and the contacts', async () => {
  const { anna, phone, label } = await beginPairing();
  await scanAndDescribe(phone, label);
  await takePhoto(phone, 'Add a photo');
  await world.fault('api', 'lose_answer');
  await phone.tap('Pair watch');
  await phone.sees('may or may not have gone through');

  await world.fault('api', 'none');
  await phone.fill({ "Wearer's name": 'Peggy' });
  await phone.tap('Change IMEI or code', 'Continue', 'Pair watch');
  await phone.sees('Add emergency contacts');
  await until(async () => (await anna.get('watches'))[0].wearerPhotoUrl);
  expect(await anna.get('watches')).toMatchObject([{ wearerName: 'Peggy', role: 'owner' }]);
});

test('a failed photo and denied contacts do not lose the pairing', async () => {
  const { anna, phone, label } = await beginPairing({ contacts: 'denied' });
  await scanAndDescribe(phone, label);
  await takePhoto(phone, 'Add a photo', Buffer.from('a damaged picture'));
  await phone.tap('Pair watch');
  await phone.hears('The watch is paired, but the photo was not saved');

  await phone.tap('Skip for now', 'Skip anyway', 'Save to contacts');
  await phone.sees('You can save it later in Settings');
  await phone.tap('Done');
  await skipOwnNumber(phone);
  await phone.sees('Pair a watch', 'Margaret');
  expect(await anna.get('watches')).toMatchObject([{ wearerPhotoUrl: null }]);
});

test("a phone's time zone that the server does not know is asked for", async () => {
  const resolved = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  resolved.mockReturnValue({ timeZone: 'GMT+07:00' });
  const { anna, phone, label } = await beginPairing();
  await phone.sees(SCAN_STEP);
  resolved.mockRestore();
  await scanAndDescribe(phone, label);
  await phone.tap('Pair watch');
  await phone.seesBeside('Time zone', 'Enter the main city');
  await phone.fill({ 'Time zone': 'bangkok' });
  await phone.tap(/^Bangkok Metropolis/, 'Pair watch');
  await phone.sees('Add emergency contacts');
  expect(await anna.get('watches')).toMatchObject([{ timeZone: 'Asia/Bangkok' }]);
});
