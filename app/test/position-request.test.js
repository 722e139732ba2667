import { newFamily, phoneOf, world } from './support';

const ASKED = 'Asked the watch for a fresh position';

async function requestsTo(watch) {
  await world.settle();
  return (await watch.commands()).filter(command => command === 'CR').length;
}

test('Home asks a watch for a position only when it opens on an old one, and says that it has', async () => {
  const { anna, watch } = await newFamily();
  const phone = await phoneOf(anna);
  const reopenHome = async () => {
    await phone.tap('Back');
    await phone.sees('Pair a watch');
    await phone.tap(/Last seen/);
  };
  await phone.tap(/Last seen/);
  await phone.sees('updated just now');

  await watch.set({ positions: 'when_asked', acks: 'ignore' });
  await world.skip({ minutes: 6 });
  await phone.sees('Last known position');
  expect(await requestsTo(watch)).toBe(0);

  await reopenHome();
  await phone.sees(`${ASKED} just now.`);
  expect(await requestsTo(watch)).toBe(1);
  await world.skip({ minutes: 6 });
  await phone.sees(`${ASKED} 6 min ago. None has come.`);

  await watch.set({ acks: 'prompt' });
  await reopenHome();
  await phone.sees('updated just now');
  expect(phone.text).not.toContain(ASKED);
  expect(await requestsTo(watch)).toBe(2);
});
