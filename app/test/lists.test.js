import { newFamily, phoneOf, until, world } from './support';

const NAME = "Contact's name";
const PHONE = "Contact's phone number";

async function open(person, list) {
  const phone = await phoneOf(person);
  await phone.tap('Margaret', 'Settings');
  await phone.sees('Wearer details');
  await phone.tap(list);
  return phone;
}

async function addEntry(phone, name, number) {
  await phone.tap('Add entry');
  await phone.fill({ Name: name, 'Phone number': number });
  await phone.tap('Save');
  await phone.stopsSeeing('New entry');
}

describe('emergency contacts', () => {
  test('are added, edited and deleted on a lapsed plan, with a warning for the last', async () => {
    const { ben, imei } = await newFamily({ contacts: 1 });
    await world.setPlan(imei, 'lapsed');
    const phone = await open(ben, 'Emergency contacts');
    await phone.tap('Add contact');
    await phone.fill({ [NAME]: 'David', [PHONE]: '+44 7700 900456' });
    await phone.tap('Save', '2. David');
    await phone.fill({ [NAME]: 'Dave' });
    await phone.tap('Save');
    await phone.sees('1. Ruth', '2. Dave', '+447700900456');

    await phone.tap('1. Ruth', 'Delete contact');
    await phone.sees('Delete Ruth?', 'They will not be texted or called');
    await phone.tap('Delete', '1. Dave', 'Delete contact');
    await phone.sees('This is the last emergency contact.');
    await phone.tap('Delete');
    await phone.sees('No emergency contacts', 'nobody else will be texted or called');
  });

  test("are reordered without dragging, which is announced and shows on a relative's phone", async () => {
    const { anna, ben } = await newFamily({ contacts: 5 });
    const annas = await open(anna, 'Emergency contacts');
    const bens = await open(ben, 'Emergency contacts');
    await annas.tap('Move Priya', 'Call first');
    await annas.hears('Priya is now called first.');
    await bens.sees('1. Priya', '2. Ruth', '3. David', '4. Tom', 'There can be 5 contacts.');
    expect(bens.control('Add contact')).toBeNull();
  });

  test('go back to their order when a move cannot be saved, and say so', async () => {
    const { anna } = await newFamily();
    const phone = await open(anna, 'Emergency contacts');
    await phone.tap('Move David');
    const move = await phone.reachFor('Call first');
    await world.fault('api', 'fail');
    move();
    await phone.sees('The order was not saved.', '1. Ruth', '2. David');
    expect(phone.control('Move David')).toBeDisabled();
  });

  test('keep what is typed when a relative deletes the contact meanwhile', async () => {
    const { anna, ben, watchId, contacts } = await newFamily();
    const phone = await open(anna, 'Emergency contacts');
    await phone.tap('1. Ruth');
    await phone.fill({ [NAME]: 'Ruth next door' });
    await ben.delete(`watches/${watchId}/contacts/${contacts[0].id}`);
    await phone.tap('Save');
    await phone.sees('Someone has deleted this from the list.');
    await phone.tap('Back');
    await phone.sees('Discard what you typed?');
  });
});

describe('what people type', () => {
  test('is tidied', async () => {
    const { anna, watchId } = await newFamily({ contacts: 0 });
    const phone = await open(anna, 'Emergency contacts');
    const cases = [
      ['  Ruth   O’Neill ', '+44 (0)7700 900-123', 'Ruth O’Neill', '+447700900123'],
      ['Nguye\u0302\u0303n Thi\u0323', '0044 7700 900124', 'Nguyễn Thị', '+447700900124'],
      ['\u202Bبابا\u202C', '\u202A+44 7700 900125\u202C', 'بابا', '+447700900125'],
      ['祖母', '＋４４ ７７００ ９００１２６', '祖母', '+447700900126'],
      ['<b>Tom</b> & "Jo"', '+1 (202) 555.0143', '<b>Tom</b> & "Jo"', '+12025550143'],
    ];
    for (const [index, [typedName, typedNumber, name, number]] of cases.entries()) {
      await phone.tap('Add contact');
      await phone.fill({ [NAME]: typedName, [PHONE]: typedNumber });
      await phone.tap('Save');
      await phone.sees(`${index + 1}. ${name}`, number);
    }
    const stored = await anna.get(`watches/${watchId}/contacts`);
    expect(stored.map(({ name, phone }) => [name, phone])).toEqual(cases.map(it => it.slice(2)));
  });

  test.each([
    ['Emergency contacts', 'contacts', 'Add contact', NAME, PHONE, 60],
    ['Phone book', 'phone-book', 'Add entry', 'Name', 'Phone number', 20],
  ])('is refused beside its field in %s', async (list, part, add, name, number, longest) => {
    const { anna, watchId } = await newFamily({ contacts: 0 });
    const path = `watches/${watchId}/${part}`;
    await anna.post(path, { name: 'Ruth', phone: '+447700900123' });
    const phone = await open(anna, list);
    await phone.tap(add);
    for (const [label, typed, message] of [
      [name, '  \u200E ', 'Enter a name.'],
      [name, 'Я'.repeat(longest + 1), `Use ${longest} characters or fewer.`],
      [number, ' ', 'Enter a phone number.'],
      [number, '07700 900456', 'Start with the country code, like +44 7700 900123.'],
      [number, '+44 7700', 'That number is too short.'],
      [number, '+999 123 4567', 'That country code does not exist.'],
      [number, '+44 20 7946 0123 ext. 4', 'An extension cannot be dialled. Enter a direct number.'],
      [number, '0044 (0)7700 900-123', 'Ruth already has this number.'],
    ]) {
      await phone.fill({ [name]: 'David', [number]: '+447700900456', [label]: typed });
      await phone.tap('Save');
      await phone.seesBeside(label, message);
      expect((await phone.field(label)).props.accessibilityHint).toBe(message);
      expect((await phone.field(label)).props.value).toBe(typed);
    }
    expect(await anna.get(path)).toHaveLength(1);
  });
});

describe('the phone book', () => {
  test('acceptance check 12: an entry added while the watch is offline is pending, then synced after it reconnects', async () => {
    const { ben, watch } = await newFamily();
    await watch.powerOff();
    const phone = await open(ben, 'Phone book');
    await phone.sees('No entries yet');
    await addEntry(phone, 'Dr Patel', '+44 20 7946 0123');
    await phone.sees('Dr Patel', /^Pending$/, 'The watch is offline.');
    expect((await watch.state()).phoneBook).toEqual({});

    await watch.connect();
    await phone.sees('Dr Patel', /^Synced$/);
    await phone.hears('The phone book is synced.');
    expect(phone.text).not.toMatch(/pending/i);
    const entry = { name: 'Dr Patel', phone: '+442079460123' };
    expect((await watch.state()).phoneBook).toEqual({ 1: entry });
  });

  test('an unanswered edit fails and is tried again, and a deletion shows until the watch has it', async () => {
    const { anna, watch } = await newFamily();
    const phone = await open(anna, 'Phone book');
    await addEntry(phone, 'Ruth', '+447700900123');
    await phone.sees(/^Synced$/);
    await watch.set({ acks: 'ignore' });
    await phone.tap('Ruth');
    await phone.fill({ Name: 'Ruthie' });
    await phone.tap('Save');
    await phone.sees('Ruthie', /^Pending$/);
    await world.skip(115);
    await phone.sees('1 change failed', /^Failed$/);
    await watch.set({ acks: 'prompt' });
    await phone.tap('Try again');
    await phone.sees('Ruthie', /^Synced$/);

    await watch.disconnect();
    await phone.tap('Ruthie', 'Delete entry', 'Delete');
    await phone.sees('Deleted, but may still be on the watch', /^Pending$/);
    await watch.connect();
    await phone.sees('No entries yet');
    expect((await watch.state()).phoneBook).toEqual({});
  });

  test('warns of blocked calls, adds the missing callers in one tap, and sends them again', async () => {
    const { anna, watch } = await newFamily();
    await anna.patch('me', { phone: '+447700900777' });
    const phone = await open(anna, 'Phone book');
    await phone.sees('Your number is not in the book', 'Also missing: Ruth, David.');
    await addEntry(phone, 'Anna', '0044 7700 900777');
    await phone.sees(/^Synced$/, 'Emergency contacts are not in the book');
    await phone.tap('Add the contacts');
    await phone.sees('3 of 20 entries', 'Ruth', 'David');
    await phone.stopsSeeing('Pending');

    const writes = async () => (await watch.commands()).filter(it => /^PHBX/.test(it)).length;
    await phone.tap('Send again');
    await until(async () => (await writes()) === 6, 'each entry to be written twice');
    expect(phone.text).not.toContain('Some watches block callers');
  });
});
