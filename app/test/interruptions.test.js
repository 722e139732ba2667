import { Keyboard } from 'react-native';
import { newFamily, phoneOf, until } from './support';

const SOS = 'Margaret pressed SOS';
const SETTINGS = ['Margaret', 'Settings'];

describe.each([
  ['a tapped push', phone => phone.tapNotification(SOS)],
  ['coming back to the app', phone => phone.notification(SOS).then(() => phone.open())],
])('%s reaches an emergency', (_, respond) => {
  async function interrupt(phone, watch) {
    await watch.sos();
    await respond(phone);
    await phone.tap("I'm on it");
    await phone.sees('You are on it');
    await phone.tap('Back');
  }

  test.each([
    ['a question', [...SETTINGS, /^Unpair watch/], "Unpair Margaret's watch?"],
    ['the camera', [...SETTINGS, /^Wearer details/, 'Add a photo'], "The wearer's photo"],
  ])('from under %s, which is there again afterwards', async (_, taps, sheet) => {
    const { anna, watch } = await newFamily({ people: ['Anna'] });
    const phone = await phoneOf(anna);
    await phone.tap(...taps);
    await phone.sees(sheet);
    await interrupt(phone, watch);
    await phone.sees(sheet);
  });

  test('from a form that is being left, with the keyboard put away and nothing typed lost', async () => {
    const { anna, watch } = await newFamily({ people: ['Anna'] });
    const phone = await phoneOf(anna);
    await phone.tap('Margaret', 'Emergency contacts', 'Add contact');
    await phone.fill({ "Contact's name": 'Priya' });
    await phone.tap('Back');
    await phone.sees('Discard what you typed?');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await interrupt(phone, watch);
    expect(dismiss).toHaveBeenCalled();
    await phone.tap('Keep typing');
    expect(await phone.field("Contact's name")).toHaveDisplayValue('Priya');
  });
});

test('with notifications off, an emergency opens by itself over whatever is on screen', async () => {
  const { anna, watch } = await newFamily({ people: ['Anna'] });
  const phone = await phoneOf(anna, { notifications: { answer: 'denied' } });
  await phone.sees('Alerts cannot reach you');
  await phone.tap(...SETTINGS, /^Low-battery alert/);
  await watch.sos();
  await phone.reachFor("I'm on it");
  await until(() => phone.announced.includes(SOS));
});
