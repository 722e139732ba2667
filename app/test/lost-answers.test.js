import { emailOf, newFamily, newPhone, phoneOf, until, world } from './support';
import { PICTURE, photosOn } from './support/pictures';

const IN_DOUBT = 'may or may not have gone through';

/** Taps a button whose answer, and every read after it, is lost. Then the network recovers. */
async function tapAndHearNothing(phone, button, meanwhile) {
  const tap = await phone.reachFor(button);
  await world.fault('api', 'lose_answer');
  tap();
  await phone.sees(IN_DOUBT);
  await meanwhile?.();
  await world.fault('api', 'none');
}

test('a contact added or deleted without an answer is in doubt, and the retry succeeds', async () => {
  const { ben, watchId } = await newFamily({ contacts: 1 });
  const names = async () => (await ben.get(`watches/${watchId}/contacts`)).map(({ name }) => name);
  const phone = await phoneOf(ben);
  await phone.tap('Margaret', 'Emergency contacts', 'Add contact');
  const david = { "Contact's name": ' David ', "Contact's phone number": '0044 7700 900-456' };
  await phone.fill(david);
  await tapAndHearNothing(phone, 'Save', async () => {
    await phone.tap('Back');
    await phone.sees('It may have been saved');
    await phone.tap('Stay');
  });
  await phone.tap('Save');
  await phone.sees('2. David');
  expect(await names()).toEqual(['Ruth', 'David']);

  await phone.tap('Add contact');
  await phone.fill(david);
  await phone.tap('Save');
  await phone.sees('David already has this number.');
  await phone.tap('Back', 'Discard', '1. Ruth', 'Delete contact');
  await tapAndHearNothing(phone, 'Delete');
  await phone.tap('Delete');
  await phone.sees('1. David');
  expect(await names()).toEqual(['David']);
});

test('when only the answer is lost, the app finds out by itself and carries on', async () => {
  const { anna, ben, cara, watchId } = await newFamily({ people: ['Anna', 'Ben', 'Cara'] });
  const [annas, caras] = [await phoneOf(anna), await phoneOf(cara)];
  await world.fault('command', 'lose_answer');
  await annas.tap('Margaret', 'Settings', /^Phone book|^Watch phone book/, 'Add entry');
  await annas.fill({ Name: 'Dr Patel', 'Phone number': '+447700900789' });
  await annas.tap('Save');
  await annas.sees('Dr Patel', /^Synced$/);
  await annas.tap(/^Dr Patel/, 'Delete entry', 'Delete');
  await annas.sees('No entries yet');

  await annas.tap('Back', 'Family', /^Ben/, 'Remove from family');
  await annas.sees('Remove Ben?');
  await annas.tap('Remove from family');
  await annas.hears('Ben was removed.');
  expect(await ben.get('watches')).toEqual([]);

  await caras.tap('Margaret', 'Settings', 'Family', 'Leave family', 'Leave and stop alerts');
  await caras.hears("You left Margaret's family.");
  await annas.tap('Back', /^Unpair watch/, 'Unpair and erase');
  await annas.hears("Margaret's watch is unpaired.");
  expect((await anna.request('GET', `watches/${watchId}`)).status).toBe(403);
});

test('Find my watch is in doubt without an answer, and its retry is not scolded', async () => {
  const { ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  await phone.tap('Margaret');
  await tapAndHearNothing(phone, 'Find my watch');
  await phone.tap('Find my watch');
  await phone.hears("Asked Margaret's watch to ring");
  expect((await watch.commands()).filter(command => command === 'FIND')).toHaveLength(1);
});

test('a sheet or a form cannot be dropped while its request is under way', async () => {
  const { anna } = await newFamily();
  const phone = await phoneOf(anna);
  await phone.tap('Margaret', 'Emergency contacts', '1. Ruth');
  await phone.fill({ "Contact's name": 'Ruthie' });
  phone.signal.stall();
  await phone.tap('Save');
  await phone.waitFor(() => phone.front.queryByRole('button', { busy: true }), 'a busy button');
  await phone.tap('Back');
  await phone.sees('Still sending');
  expect(phone.control('Discard')).toBeNull();
  phone.signal.flow();

  await phone.tap('1. Ruthie', 'Delete contact');
  phone.signal.stall();
  await phone.tap('Delete');
  await phone.waitFor(() => phone.front.queryByRole('button', { busy: true }), 'a busy button');
  expect(phone.control('Keep')).toBeDisabled();
  phone.app.screen.UNSAFE_getByType('Modal').props.onRequestClose();
  await world.settle();
  expect(phone.text).toContain('Delete Ruthie?');
  phone.signal.flow();
  await phone.sees('1. David');
});

test('an answer or a photo that was cut off is not taken for a whole one', async () => {
  const { anna, ben, watchId } = await newFamily();
  const phone = await phoneOf(ben);
  await phone.sees('Margaret');
  phone.signal.cutAnswers(/content-type: image\/jpeg/i, 300);
  await anna.request('PUT', `watches/${watchId}/photo`, PICTURE, { 'content-type': 'image/png' });
  await until(() => phone.signal.cut.count > 1, 'the photo to be asked for again');
  expect(photosOn(phone)).toEqual([]);
  phone.signal.cut = null;
  await until(() => photosOn(phone).length === 1);

  await phone.tap('Margaret');
  phone.signal.cutAnswers(/content-type: application\/json/i, 0);
  await phone.tap('Emergency contacts');
  await phone.sees('Could not load', 'The server cannot be reached');
});

test("a phone's test that began without an answer is shown as running, and not asked again", async () => {
  const { anna } = await newFamily({ contacts: 1 });
  world.allowTextsAndCalls();
  const phone = await phoneOf(anna);
  await phone.tap('Margaret', 'Emergency contacts', 'Test Ruth');
  await tapAndHearNothing(phone, 'Start the test');
  await phone.stopsSeeing(IN_DOUBT);
  await phone.sees('Testing…');
  expect((await world.outbox()).texts).toHaveLength(1);

  await phone.tap('Back', 'Back', 'Account', /^Your phone/);
  await tapAndHearNothing(phone, 'Test my phone');
  await phone.stopsSeeing(IN_DOUBT);
  await phone.sees('Lock and silence your phone now.');
});

test('a sign-in code that was sent without an answer can be entered', async () => {
  const email = emailOf('Cara');
  const phone = await newPhone();
  phone.open();
  await phone.fill({ Email: email });
  await world.fault('command', 'lose_answer');
  const code = await world.emailedCode(email, () => phone.tap('Send code'));
  await phone.sees(IN_DOUBT);
  await world.fault('command', 'none');
  await phone.tap('I have the code');
  await phone.fill({ 'Sign-in code': code });
  await phone.sees('What is your name?');
});
