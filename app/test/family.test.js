import { newFamily, phoneOf, until, world } from './support';

async function atFamily(person) {
  const phone = await phoneOf(person);
  await phone.tap('Margaret', 'Settings', 'Family');
  await phone.sees(`${person.name} (you)`);
  return phone;
}

const showsRow = (phone, ...lines) =>
  phone.waitFor(() => phone.text.includes(lines.join('\n')), lines.join(', '));

test('acceptance check 10: an owner removes a member, whose next map request is refused and whose list loses the watch', async () => {
  const { anna, ben, watchId } = await newFamily({ watch: { lat: 51.15, lng: 0.88 } });
  const bens = await phoneOf(ben);
  await bens.tap('Margaret');
  await until(() => bens.saved.includes('"lat":51.15'));

  const annas = await atFamily(anna);
  await annas.tap('Ben', 'Remove from family');
  await annas.sees('Remove Ben?');
  await annas.tap('Cancel');
  expect(await ben.get('watches')).toHaveLength(1);
  await annas.tap('Ben', 'Remove from family');
  await annas.sees('Remove Ben?');
  await annas.tap('Remove from family');
  await annas.sees('Ben was removed.');
  await annas.stopsSeeing(/^Ben$/);

  const map = await ben.request('GET', `watches/${watchId}/positions/latest`);
  expect(map).toMatchObject({ status: 403, body: { code: 'not_a_member' } });
  await bens.sees('You no longer have access to this watch');
  await until(() => !/Margaret|51\.15/.test(bens.saved));
  await bens.tap('Back');
  await bens.sees('No watch yet');
});

test('the last owner hands over before leaving', async () => {
  const family = await newFamily();
  const { anna, ben } = family;
  const [annas, bens] = [await atFamily(anna), await atFamily(ben)];
  expect(bens.control('Invite a relative')).toBeNull();
  expect(bens.control('Anna')).toBeNull();

  await annas.tap('Leave family');
  await annas.sees('You are the only owner');
  await annas.tap('Close', 'Ben', 'Make owner');
  await annas.sees('Make Ben an owner?');
  await annas.tap('Make owner');
  await showsRow(annas, 'Ben', 'Owner');
  await bens.reachFor('Invite a relative');

  await annas.tap('Leave family', 'Leave and stop alerts');
  await annas.sees('No watch yet', "You left Margaret's family.");
  await until(() => !annas.saved.includes('Margaret'));
  await bens.notification("Anna left Margaret's family");
  await bens.stopsSeeing(/^Anna$/);
});

test('an owner invites from Family, with the share sheet', async () => {
  const { anna } = await newFamily();
  const phone = await atFamily(anna);
  await phone.tap('Invite a relative', 'Create invite code', 'Share code');
  const code = (await until(() => phone.shared[0])).slice(-8);
  await (await world.signIn('Cara')).post('invites/redeem', { code });
  await phone.tap('Back');
  await showsRow(phone, 'Cara', 'Member');
});

test('Family shows who has no phone able to get alerts', async () => {
  const { anna, ben, cara, dev } = await newFamily({ people: ['Anna', 'Ben', 'Cara', 'Dev'] });
  const phone = await atFamily(anna);
  await showsRow(phone, 'Ben', 'Member', 'Gets alerts with the app closed');

  const bens = await phoneOf(ben, { notifications: { answer: 'denied' } });
  await cara.put('devices/current', { pushToken: `local-${cara.id}`, platform: 'ios' });
  await dev.patch('me', { phone: '+447700900804' });
  await dev.delete('sign-in/sessions/current');
  await showsRow(
    phone,
    'Ben',
    'Member',
    'Would not be woken. No phone can get alerts, only emails',
  );
  await showsRow(phone, 'Cara', 'Member', 'Would not be woken. A closed app means only an email');
  await showsRow(phone, 'Dev', 'Member', 'Would not be woken. No phone can get alerts, only texts');
  await world.verifyNumber(cara);
  await showsRow(phone, 'Cara', 'Member', 'Gets a call in an emergency');

  bens.notifications.settings.status = 'granted';
  bens.open();
  await showsRow(phone, 'Ben', 'Member', 'Gets alerts with the app closed');
});

test('offline, nobody can be removed, and the sheet says why', async () => {
  const { anna } = await newFamily();
  const phone = await atFamily(anna);
  await phone.tap('Ben', 'Remove from family');
  phone.goOffline();
  await phone.sees('Remove Ben?', 'You are offline');
  expect(phone.control('Remove from family')).toBeDisabled();
});

test('Account saves a name and a number as typed, with each refusal beside its field', async () => {
  const NUMBER = 'Your mobile number (optional)';
  const anna = await world.signIn('Anna');
  const phone = await phoneOf(anna);
  await phone.tap('Account');
  await phone.sees(anna.email);
  await phone.fill({ 'Your name': ' Anna  Nguyễn ', [NUMBER]: '07700 900123' });
  await phone.tap('Save');
  await phone.seesBeside(NUMBER, 'Start with the country code');
  await phone.tap('Back', 'Keep typing');

  await phone.fill({ [NUMBER]: '+44 (0)7700 900-123' });
  await phone.tap('Save');
  await phone.sees('Saved.');
  expect(await phone.field(NUMBER)).toHaveDisplayValue('+447700900123');
  expect(await anna.get('me')).toMatchObject({ displayName: 'Anna Nguyễn' });

  await phone.fill({ [NUMBER]: '' });
  await phone.tap('Save');
  await until(async () => (await anna.get('me')).phone === null);
  await phone.reachFor('Save');
  await world.settle();
  await phone.tap('Back');
  await phone.sees('Anna Nguyễn', 'Pair a watch');
});
