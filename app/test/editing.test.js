import { newFamily, phoneOf, until, world } from './support';

async function opened(person, ...taps) {
  const phone = await phoneOf(person);
  await phone.tap('Margaret', 'Settings', ...taps);
  return phone;
}

test.each([
  ['contacts', /^Emergency contacts/, "Contact's name"],
  ['phone-book', /^Phone book/, 'Name'],
])(
  'renaming one of the %s keeps the number that someone else corrected',
  async (list, row, label) => {
    const { anna, ben, watchId } = await newFamily({ contacts: 0 });
    const path = `watches/${watchId}/${list}`;
    const { id } = await anna.post(path, { name: 'Ruth', phone: '+447700900701' });
    const phone = await opened(ben, row, /^\+447700900701$/);
    await phone.fill({ [label]: 'Ruth Adler' });
    await anna.patch(`${path}/${id}`, { phone: '+447700900702' });
    await phone.tap('Save');

    await phone.sees('Ruth Adler', '+447700900702');
    expect(await anna.get(path)).toMatchObject([{ name: 'Ruth Adler', phone: '+447700900702' }]);
  },
);

test('Wearer details sends what was changed, and a change that is put back after a lost answer', async () => {
  const { anna, watchId } = await newFamily();
  const path = `watches/${watchId}`;
  const phone = await opened(anna, /^Wearer details/);
  await phone.fill({ "Wearer's name": 'Peggy' });
  const others = { phoneNumber: '+447700900703', timeZone: 'Europe/Paris' };
  await anna.patch(path, others);
  await world.fault('command', 'lose_answer');
  await phone.tap('Save');
  await phone.sees('may or may not have gone through');
  await until(async () => (await anna.get(path)).wearerName === 'Peggy');

  await world.fault('command', 'none');
  await phone.fill({ "Wearer's name": 'Margaret', 'Home address (optional)': '4 Mill Lane' });
  await phone.tap('Save');
  await phone.sees('Saved.');
  expect(await anna.get(path)).toMatchObject({
    ...others,
    wearerName: 'Margaret',
    homeAddress: '4 Mill Lane',
  });
});

test('a time zone is picked from the places of that name, with the time in each', async () => {
  const { anna, watchId } = await newFamily({ timeZone: 'Europe/Kiev' });
  const phone = await opened(anna);
  await phone.sees('Kyiv time');
  await phone.tap(/^Wearer details/);
  expect(await phone.field('Time zone')).toHaveDisplayValue('Kyiv');
  await phone.seesBeside('Time zone', /^It is \d+:\d\d.* there now/);

  await phone.fill({ 'Time zone': 'san juan' });
  await phone.sees(/^Puerto Rico · \d+:\d\d/, /^Argentina · \d+:\d\d/);
  await phone.tap('Save');
  await phone.seesBeside('Time zone', 'Choose a place from the list.');
  await phone.tap(/^Puerto Rico/);
  await phone.seesBeside('Time zone', 'there now');
  await phone.tap('Save');
  await phone.sees('Puerto Rico time');
  expect(await anna.get(`watches/${watchId}`)).toMatchObject({ timeZone: 'America/Puerto_Rico' });
});

test("the watch's own number is refused beside the contact's field", async () => {
  const { ben, phoneNumber } = await newFamily({ contacts: 0 });
  const phone = await opened(ben, /^Emergency contacts/, /^Add/);
  await phone.fill({ "Contact's name": 'Mum', "Contact's phone number": phoneNumber });
  await phone.tap('Save');
  await phone.seesBeside("Contact's phone number", "the watch's own number");
});
