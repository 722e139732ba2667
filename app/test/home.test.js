import { newFamily, phoneOf, until, world } from './support';

/** Someone looking at Margaret's Home. */
async function atHome(name, options) {
  const family = await newFamily(options);
  const phone = await phoneOf(family[name]);
  await phone.tap(/Last seen/);
  await phone.sees('Find my watch', 'Recent events');
  return { ...family, phone };
}

async function ringsOf(watch) {
  await world.settle();
  return (await watch.commands()).filter(command => command === 'FIND').length;
}

describe('battery and offline alerts', () => {
  test('acceptance check 8: battery 15 with threshold 20 gives one low-battery alert, and 14 gives no other', async () => {
    const { ben, watch, watchId } = await newFamily();
    const phone = await phoneOf(ben);
    await watch.set({ batteryPct: 15 });
    await phone.sees(/^Battery low$/, '15%, low');
    await watch.set({ batteryPct: 14 });
    await phone.sees('14%, low');

    expect(phone.lines.filter(line => line === 'Battery low')).toHaveLength(1);
    expect(await ben.get(`watches/${watchId}/alerts`)).toMatchObject([{ type: 'low_battery' }]);
    expect(await ben.pushes({ alertType: 'low_battery' })).toMatchObject([{ priority: 'normal' }]);
    await phone.tapNotification("Margaret's watch battery is low");
    await phone.sees('The watch needs charging', 'The battery is down to 15%', '14%, low');
    expect(phone.text).not.toMatch(/contacts|ambulance|responded/i);
  });

  test('a watch that is switched off shows as offline, and the alert clears when it is back', async () => {
    const { phone, watch } = await atHome('ben');
    await watch.powerOff();
    await phone.sees(/^Offline$/, /^Watch offline$/);
    await phone.tapNotification("Margaret's watch is offline");
    await phone.sees('SOS and fall alerts cannot get through', 'The watch was switched off');
    expect(phone.text).not.toMatch(/contacts|ambulance|responded/i);

    await watch.connect();
    await phone.sees('Cleared by itself', "Margaret's watch was offline");
    expect(phone.text).not.toContain('cannot get through');
    await phone.tap('Back');
    await phone.sees(/^Online$/, 'Watch was offline');
  });
});

describe('Find my watch', () => {
  test('rings the watch, and a second tap is told how long to wait', async () => {
    const { phone, watch } = await atHome('ben');
    await phone.tap('Find my watch');
    await phone.sees("Asked Margaret's watch to ring");
    await until(async () => (await watch.state()).ringing);

    await phone.tap('Find my watch');
    await phone.sees(/Try again in \d+ s/);
    expect(await ringsOf(watch)).toBe(1);
  });

  test('acceptance check 9: with the watch offline it says "Watch offline" and sends no command', async () => {
    const { phone, watch } = await atHome('ben');
    await watch.goSilent();
    await world.skip({ minutes: 15 });
    await phone.sees(/^Offline$/);
    const mentions = () => phone.lines.filter(line => line === 'Watch offline').length;
    await until(() => mentions() === 2, 'the alert, and its line among the events');

    await phone.tap('Find my watch');
    await phone.hears(/^Watch offline$/);
    await until(() => mentions() === 3, 'the toast');
    await watch.connect();
    await phone.sees(/^Online$/);
    expect(await ringsOf(watch)).toBe(0);
  });

  test('is disabled with a message while the phone is offline, and Call watch still dials', async () => {
    const { phone, watch, phoneNumber } = await atHome('ben');
    phone.goOffline();
    await phone.sees('You are offline, so Find my watch cannot be used.');
    expect(phone.control('Find my watch')).toBeDisabled();
    phone.tapAnyway('Find my watch');
    await phone.tap('Call watch');
    expect(phone.opened).toEqual([`tel:${phoneNumber}`]);

    phone.goOnline();
    await phone.tap('Retry');
    await phone.reachFor('Find my watch');
    expect(await ringsOf(watch)).toBe(0);
  });
});

test('the sheet shows the newest event, and all of them after a tap', async () => {
  const { phone, watch } = await atHome('anna');
  await phone.sees('No events yet');
  for (const batteryPct of [10, 90]) await watch.set({ batteryPct });
  await watch.powerOff();
  await watch.connect();
  await phone.sees('Watch was offline');
  expect(phone.text).not.toContain('Battery was low');
  expect(phone.control('Recent events')).toBeCollapsed();

  await phone.tap('Recent events');
  await phone.sees('Watch was offline', 'Battery was low');
  expect(phone.control('Recent events')).toBeExpanded();
  await phone.tap(/Battery was low/);
  await phone.sees('The battery has charged to 90%');
});

test('a watch with no emergency contacts is flagged on its card and on Home until it has one', async () => {
  const { anna, ben, watchId } = await newFamily({ contacts: 0 });
  const phone = await phoneOf(ben);
  await phone.sees('No emergency contacts');
  await phone.tap(/Last seen/);
  await phone.sees('No emergency contacts', 'nobody else will be texted or called');

  await anna.post(`watches/${watchId}/contacts`, { name: 'Ruth', phone: world.fictionalNumber() });
  await phone.stopsSeeing('No emergency contacts');
  expect(phone.control('Emergency contacts')).not.toBeNull();
});

test('a lapsed plan has a banner on the card and on Home, hides the position and leaves the contacts editable', async () => {
  const { ben, imei, watch, phoneNumber } = await newFamily();
  const phone = await phoneOf(ben);
  await phone.tap(/Last seen/);
  await phone.sees(/^GPS/);
  await world.setPlan(imei, 'lapsed');
  await phone.sees('Plan lapsed', 'Alerts and location are paused');
  expect(phone.text).not.toMatch(/^GPS|No position/m);
  await watch.sos();
  await phone.sees('Nobody was alerted: the plan had lapsed');
  await phone.tap(/Tap to call the watch/);
  expect(phone.opened).toEqual([`tel:${phoneNumber}`]);

  await phone.tap('Emergency contacts', /1\. Ruth/);
  await phone.fill({ "Contact's name": 'Ruth next door' });
  await phone.tap(/^Save/);
  await phone.sees('1. Ruth next door');
  await phone.tap('Back');
  await phone.sees('Find my watch');
  await phone.tap('Back');
  await phone.sees('Pair a watch', 'Plan lapsed', 'Alerts and location are paused');
  await phone.sees('Margaret pressed SOS. Nobody was alerted');

  await world.setPlan(imei, 'active');
  await phone.stopsSeeing('Plan lapsed');
  await phone.sees('Nobody was alerted');
  await world.skip({ minutes: 24 * 60 });
  await phone.stopsSeeing('Nobody was alerted');
});
