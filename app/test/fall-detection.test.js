import { newFamily, phoneOf, world } from './support';

const FALL = 'Margaret may have fallen';

async function openFallDetection(person) {
  const phone = await phoneOf(person);
  await phone.tap('Margaret', 'Settings', 'Fall detection');
  await phone.sees('No level catches every fall');
  return phone;
}

/** The owner on the Fall detection screen, with Medium confirmed. */
async function ownerLooks() {
  const family = await newFamily();
  const phone = await openFallDetection(family.anna);
  await phone.sees('Medium is confirmed');
  return { ...family, phone };
}

async function fallAndResolve({ anna, watch, latestAlert }, fallOutcome) {
  await watch.fall('hard');
  await anna.post(`alerts/${(await latestAlert()).id}/resolve`, { fallOutcome });
}

test('acceptance check 7: with sensitivity High, a fall creates an alert that is pushed', async () => {
  const { phone, watch, ben, latestAlert } = await ownerLooks();
  await phone.tap('High');
  await phone.sees('High is confirmed', 'The watch replied that it uses this level.');
  expect(phone.control('High')).toBeChecked();
  expect(phone.text).toMatch(/High\nOn watch\nCatches softer falls/);

  await watch.fall('soft');
  await ben.expectPush({ priority: 'high', alertType: 'fall' });
  await phone.tapNotification(FALL);
  await phone.sees(FALL, 'Fall sensitivity was High', "I'm on it");
  expect(await latestAlert()).toMatchObject({ type: 'fall', state: 'open', fallLevel: 'high' });
});

test('a choice for an offline watch is pending on both phones and on Home until the watch confirms, and is announced', async () => {
  const { phone: annas, watch, ben } = await ownerLooks();
  const bens = await openFallDetection(ben);
  await watch.disconnect();
  await annas.tap('High');
  for (const phone of [annas, bens]) {
    await phone.sees('High is pending', 'The watch is offline.', 'it still uses Medium.');
    expect(phone.text).toMatch(/High\nPending\n[^]*Medium\nOn watch/);
    await phone.hears('High is pending. The watch is offline.');
  }
  await annas.tap('Back', 'Back');
  await annas.sees('Falls: High, pending', 'Recent events');

  await watch.connect();
  await bens.sees('High is confirmed');
  await bens.hears('High is confirmed');
  await annas.sees(/^Falls: High$/);
});

test('an unanswered choice waits, then offers "Try again" after three tries', async () => {
  const { phone, watch } = await ownerLooks();
  await watch.set({ acks: 'ignore' });
  await phone.tap('Low');
  await phone.sees('Low is pending', 'Sent to the watch. Waiting for its reply.');
  expect(phone.control('Try again')).toBeNull();

  await world.skip(95);
  await phone.sees('Low is pending', 'did not reply after three tries');
  await phone.hears('did not reply after three tries');
  await watch.set({ acks: 'prompt' });
  await phone.tap('Try again');
  await phone.sees('Low is confirmed');
});

test('a command that may have landed unacknowledged leaves the level not known', async () => {
  const { phone, watch } = await ownerLooks();
  await watch.set({ acks: 'drop' });
  await phone.tap('Off', 'Turn off');
  await phone.sees('Off is pending', 'The level it uses now is not known.');
  expect(phone.lines).not.toContain('On watch');
});

test('a new pairing is pending with no known level, and its owner is told after 15 min and again when it is confirmed', async () => {
  const { anna, imei } = await newFamily({ watch: 'none' });
  const phone = await phoneOf(anna);
  await phone.sees('Falls: May be off, Medium pending');
  await world.skip({ minutes: 15, seconds: 5 });
  await phone.tapNotification('still pending after 15 min');
  await phone.sees(
    'Medium is pending',
    'fall detection may be off.',
    'Medium was requested at pairing',
  );

  await world.pretendWatch(imei);
  await phone.sees('Medium is confirmed');
  await phone.notification('Fall sensitivity is confirmed');
});

test('a confirmed level warns while the watch is offline', async () => {
  const { phone, watch } = await ownerLooks();
  await watch.powerOff();
  await phone.sees('Medium is confirmed', 'so it cannot report a fall');
});

test('a member sees the level read-only', async () => {
  const { anna, ben, watchId } = await newFamily();
  const phone = await openFallDetection(ben);
  await phone.sees('Medium is confirmed', 'Only an owner can change the level.');
  for (const level of ['High', 'Medium', 'Low', 'Off']) expect(phone.control(level)).toBeDisabled();

  await anna.put(`watches/${watchId}/fall-sensitivity`, { level: 'low' });
  await phone.sees('Low is confirmed', 'Anna chose Low');
  expect(phone.control('Low')).toBeChecked();
});

test('Off asks first, tells the family, and shows on Home', async () => {
  const { phone, watch, ben } = await ownerLooks();
  await phone.tap('Off');
  await phone.sees('Turn off fall detection?');
  await phone.tap('Keep it on');
  expect((await watch.state()).fall.on).toBe(true);

  await phone.tap('Off', 'Turn off');
  await phone.sees('Fall detection is off', 'Nobody is alerted if Margaret falls.');
  expect((await watch.state()).fall.on).toBe(false);
  await ben.expectPush({ title: "Anna turned off Margaret's fall detection" });

  await watch.disconnect();
  await phone.tap('Low');
  await phone.sees('Low is pending', 'Until it confirms, fall detection is still off.');
  await ben.expectPush({ title: "Anna turned on Margaret's fall detection" });
  await phone.tap('Back');
  await phone.sees(/^Still off, Low pending$/);
  await phone.tap('Back');
  await phone.sees('Falls: Still off, Low pending', "Anna turned on Margaret's fall detection");
  await phone.tap('Back');
  await phone.sees('Falls: Still off, Low pending', 'Pair a watch');
  await phone.tap('Margaret', 'Settings', 'Fall detection');
  await phone.tap('Off', 'Turn off');
  await phone.sees(/^(Off is pending|Fall detection is off)$/);
  await watch.connect();
  await phone.tap('Back', 'Back');
  await phone.sees(/^Falls: Off$/, 'Recent events');
});

test('an offline phone shows the cached level with the control disabled, and a lost choice is not sent later', async () => {
  const { phone, anna, watchId } = await ownerLooks();
  const chooseHigh = await phone.reachFor('High');
  phone.goOffline();
  chooseHigh();
  await phone.sees('may or may not have gone through', 'Offline, last updated');
  await phone.sees('Medium is confirmed');
  await phone.sees('the level cannot be changed');
  expect(phone.control('High')).toBeDisabled();

  phone.goOnline();
  await phone.stopsSeeing('Offline, last updated');
  await phone.reachFor('High');
  expect((await anna.get(`watches/${watchId}/fall-sensitivity`)).requested).toBe('medium');
});

test('the history says who chose what, and whether it was confirmed, replaced or sent again', async () => {
  const { phone, watch } = await ownerLooks();
  await watch.disconnect();
  await phone.tap('Low');
  await phone.sees('Anna chose Low', /· pending$/);
  await phone.tap('High');
  await phone.sees('High is pending');
  await watch.connect();
  await phone.sees('High is confirmed');
  expect(phone.text).toMatch(
    /Anna chose High\n.*confirmed in \d+ s\nAnna chose Low\n.*replaced after \d+ s, never confirmed\nMedium was requested at pairing/,
  );

  await watch.reset();
  await phone.sees('High was sent again: the watch had another level', 'High is confirmed');
});

test('falls are tallied by level, and three false alarms suggest one step lower but never Off', async () => {
  const family = await ownerLooks();
  const { phone } = family;
  await phone.sees(/^No fall alerts$/);
  for (const outcome of [undefined, 'false_alarm', 'false_alarm']) {
    await fallAndResolve(family, outcome);
  }
  await phone.sees('3 fall alerts on Medium', '2 false alarms · 1 not marked');
  expect(phone.text).not.toContain('may suit better');

  await fallAndResolve(family, 'false_alarm');
  await phone.sees('Low may suit better', '3 false alarms in the last 7', 'Medium is confirmed');
  await phone.tap('Choose Low');
  await phone.sees('Low is confirmed');

  for (let count = 0; count < 3; count++) await fallAndResolve(family, 'false_alarm');
  await phone.sees('3 fall alerts on Low', /^3 false alarms$/, '4 fall alerts on Medium');
  expect(phone.text).not.toContain('may suit better');

  await phone.tap('Medium');
  await phone.sees('Medium is confirmed', 'Low may suit better');
  await fallAndResolve(family, 'real');
  await phone.sees('1 real · 3 false alarms · 1 not marked');
  expect(phone.text).not.toContain('may suit better');
});

test('an owner runs a fall test that is noticed on High and missed on Low, and a member follows it', async () => {
  const { phone, watch, ben } = await ownerLooks();
  const bens = await openFallDetection(ben);
  await bens.sees('Not tested yet');
  expect(bens.control('Test fall detection')).toBeNull();

  await phone.tap('High');
  await phone.sees('High is confirmed');
  await phone.tap('Test fall detection');
  await phone.sees('Drop the watch, never a person', 'Take the watch off Margaret');
  await phone.tap('Start the test');
  await phone.sees(/Waiting for a test fall, [23]:\d\d left/);
  await bens.sees('Anna is testing.');

  await watch.fall('soft');
  await bens.tapNotification(FALL);
  await bens.sees('Anna is testing fall detection', "I'm on it");
  expect(bens.control('That was the test')).toBeNull();
  await phone.tapNotification(FALL);
  await phone.tap('That was the test');
  await phone.sees('Resolved by you');
  await bens.sees('What was the fall?');
  await bens.tap('False alarm');
  await phone.sees('Ben marked it as a false alarm');
  await bens.tap('Test fall');
  await phone.sees('Ben marked it as a test');
  await phone.tap('Back');
  await phone.sees(/^High noticed a test fall on \d+ \w+$/, /^No fall alerts$/);

  await phone.tap('Low');
  await phone.sees('Low is confirmed', 'This level is not tested yet');
  await phone.tap('Test fall detection', 'Start the test');
  await phone.sees('Stop the test');
  await watch.fall('soft');
  await world.skip(185);
  await phone.sees(/^No test fall arrived on .*, on Low$/, 'choose a higher level', 'High noticed');
});

test('a fall test whose answer was lost is shown running, and can be stopped', async () => {
  const { phone, watch } = await ownerLooks();
  await phone.tap('Test fall detection');
  await world.fault('command', 'lose_answer');
  await phone.tap('Start the test');
  await phone.sees('Waiting for a test fall');
  await world.fault('command', 'none');
  await phone.stopsSeeing('may or may not have gone through');
  await phone.tap('Stop the test');
  await phone.sees('Not tested yet');

  await watch.powerOff();
  await phone.sees('A test needs the watch to be online.');
  expect(phone.control('Test fall detection')).toBeDisabled();
});

test.each([
  ['False alarm', 'false_alarm'],
  ['Real fall', 'real'],
  ['no answer', null],
])('resolving a fall asks what it was: %s is kept as %s', async (answer, kept) => {
  const { anna, watch, latestAlert } = await newFamily();
  await watch.fall('hard');
  const phone = await phoneOf(anna);
  await phone.tap('Resolve');
  await phone.sees('What was it? (optional)');
  expect(phone.control('Test fall')).toBeNull();
  if (kept) await phone.tap(answer);
  await phone.tap('Resolve alert');

  await phone.sees('Resolved by you');
  expect((await latestAlert()).fallOutcome).toBe(kept);
});
