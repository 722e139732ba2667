import { newFamily, phoneOf, until } from './support';

describe('opening the app during an emergency', () => {
  async function closedDuringAnSos() {
    const family = await newFamily();
    const phone = await phoneOf(family.ben);
    await until(() => phone.saved.includes('Margaret'));
    phone.kill();
    await family.watch.sos();
    return { ...family, phone };
  }

  /** Until the test ends, no read of a path that matches is answered. */
  function holdReads(pattern) {
    const fetch = globalThis.fetch;
    return jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, request) =>
        request.method === 'GET' && pattern.test(url) ? new Promise(() => {}) : fetch(url, request),
      );
  }
  afterEach(() => globalThis.fetch.mockRestore?.());

  test('the kept push shows it before any read is answered, and the watch can be called', async () => {
    const { phone, phoneNumber } = await closedDuringAnSos();
    holdReads(/./);
    phone.open();
    await phone.sees('Margaret pressed SOS');
    await phone.tap(/^Call/);
    expect(phone.opened).toEqual([`tel:${phoneNumber}`]);
  });

  test('the watch list alone is enough to claim it', async () => {
    const { phone, ben, latestAlert } = await closedDuringAnSos();
    holdReads(/^(?!.*\/api\/watches$)/);
    phone.open();
    await phone.sees('Margaret pressed SOS', 'Nobody has responded');
    expect(phone.text).not.toMatch(/No position|no emergency contacts/i);
    await phone.tap("I'm on it");
    await phone.sees('You are on it');
    expect(await latestAlert()).toMatchObject({ claimedBy: ben.id });
  });
});
