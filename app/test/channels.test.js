import { newFamily, phoneOf } from './support';
import { answerInstead } from './support/answers';

test.each([
  [{ sms: true, voice: false }, 'call', 'a text, but no call', 'contacts are texted in'],
  [{ sms: false, voice: true }, 'text', 'a call, but no text', 'contacts are called in'],
  [{ sms: false, voice: false }, 'text or call', 'hear nothing', 'Call them yourself.'],
])('a server with %j promises no more than it can do', async (channels, lack, outcome, promise) => {
  const { anna, watch } = await newFamily({ people: ['Anna'] });
  answerInstead('channels', 200, { push: false, ...channels });
  const phone = await phoneOf(anna);
  await phone.tap('Account');
  await phone.sees(channels.sms ? 'With a number saved' : 'This server cannot send texts.');
  await phone.tap('Back', 'Margaret', 'Emergency contacts');
  await phone.sees(new RegExp(`^This server cannot ${lack}$`), outcome);

  await watch.sos();
  await phone.tapNotification('Margaret pressed SOS');
  await phone.sees(promise);
  expect(phone.text).not.toContain('texted and called');
});
