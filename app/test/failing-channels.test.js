import { newFamily, phoneOf, world } from './support';

test('while texts or calls fail, the Watch list and an alert say so', async () => {
  const { anna, watch } = await newFamily({ people: ['Anna'] });
  const phone = await phoneOf(anna);
  await world.fault('sms', 'fail');
  await phone.sees('Texts are not getting out', 'Tell whoever runs the server.');
  await world.fault('voice', 'fail');
  await phone.sees('Texts and calls are not getting out');

  await watch.sos();
  await phone.tapNotification('Margaret pressed SOS');
  await phone.sees('Texts and calls are not getting out', 'Family and contacts may not have heard');
  await world.fault('sms', 'none');
  await phone.sees('Calls are not getting out');
  await world.fault('voice', 'none');
  await phone.stopsSeeing('not getting out');
  expect(phone.text).toContain('Margaret pressed SOS');
});
