import { Platform } from 'react-native';
import { newFamily, phoneOf, until, world } from './support';

const DAY = 86_400_000;
const TRACK = "Map of the watch's track";

/** A zone where it is now about noon, so that no test runs over its midnight. */
async function zoneAtNoon() {
  const behind = new Date(await world.now()).getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

async function opensHistory(prepare, phoneOptions) {
  const timeZone = await zoneAtNoon();
  const family = await newFamily({ watch: 'raw', timeZone });
  const now = await world.now();
  const clock = at => {
    const parts = { timeZone, hour: '2-digit', minute: '2-digit', second: '2-digit' };
    return new Intl.DateTimeFormat(undefined, parts).format(at);
  };
  await prepare?.(family.watch, now);
  const phone = await phoneOf(family.ben, phoneOptions);
  await phone.tap(/Margaret/, 'History');
  return { ...family, phone, now, clock };
}

const walkYesterday = async (watch, now) => {
  for (const step of [0, 1, 2]) {
    await watch.position({ at: now - DAY + step * 60_000, lat: 51.2 + step / 1000, word: 'UD2' });
  }
  await world.settle();
};

test('acceptance check 11: History for a day with no positions shows "No positions recorded"', async () => {
  const { phone } = await opensHistory(walkYesterday);
  await phone.sees('No positions recorded', 'Today');
  expect(phone.front.queryByLabelText(TRACK)).toBeNull();
  expect(phone.front.getAllByRole('radio')).toHaveLength(7);

  await phone.tap('Yesterday');
  await phone.sees('3 positions');
  expect(phone.text).not.toContain('No positions recorded');
});

test("a day shows its track, and its points with their source and the wearer's time", async () => {
  const { phone, now, clock } = await opensHistory(walkYesterday);
  await phone.tap('Yesterday');
  await phone.sees('GPS · within 30 m', /^Near .*Sampleford/);

  const times = [2, 1, 0].map(step => clock(now - DAY + step * 60_000));
  expect(phone.lines.filter(line => times.includes(line))).toEqual(times);
  const [line] = phone.front.UNSAFE_queryAllByType('MapPolyline');
  expect(line.props.coordinates.map(({ latitude }) => latitude.toFixed(3))).toEqual([
    '51.200',
    '51.201',
    '51.202',
  ]);
  await phone.tap(times[2]);
  expect(phone.opened).toEqual([expect.stringContaining('51.2,0.87376')]);
});

test('an Android build with no maps key draws the track itself', async () => {
  const { phone } = await opensHistory(walkYesterday, { build: { hasAndroidMapsKey: false } });
  await phone.tap('Yesterday');
  const track = await phone.waitFor(() => phone.front.queryByLabelText(TRACK), 'the track');
  expect(track.findAllByType('MapView')).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});

test('new and late positions appear in their place, and the day is not saved on the phone', async () => {
  const { phone, watch, now, clock } = await opensHistory(one => one.position({ lat: 51.3 }));
  await phone.sees('1 position');
  await watch.position({ at: now - 3_600_000, lat: 51.777, word: 'UD2' });
  await phone.sees('2 positions');
  await world.skip(10);
  await watch.position({ lat: 51.4 });
  await phone.sees('3 positions');

  expect(phone.lines.filter(line => /^\d\d:\d\d:\d\d/.test(line)).at(-1)).toBe(
    clock(now - 3_600_000),
  );
  await until(() => phone.saved.includes('51.4,'));
  expect(phone.saved).not.toContain('51.777');
});

test('a member who is removed stops seeing the day', async () => {
  const { phone, anna, ben, watchId } = await opensHistory(watch => watch.position());
  await phone.sees('1 position');
  await anna.delete(`watches/${watchId}/members/${ben.id}`);
  await phone.stopsSeeing('1 position');
  expect(phone.text).not.toMatch(/Sampleford|51\.146/);
});

test('a lapsed plan hides the day and says why, until it is renewed', async () => {
  const { phone, imei } = await opensHistory(watch => watch.position());
  await phone.sees('1 position');
  await world.setPlan(imei, 'lapsed');
  await phone.sees('Plan lapsed');
  expect(phone.text).not.toMatch(/1 position|No positions recorded/);
  await world.setPlan(imei, 'active');
  await phone.sees('1 position');
});

test('a day that cannot be read is not called empty', async () => {
  const { phone } = await opensHistory(walkYesterday);
  await phone.sees('No positions recorded');
  phone.goOffline();
  await phone.tap('Yesterday');
  await phone.sees('Could not load this day');
  expect(phone.text).not.toContain('No positions recorded');
  phone.goOnline();
  await phone.sees('3 positions');
});

test("Home shows an indoor position's circle, source, address and age", async () => {
  const { ben, watch } = await newFamily({ watch: { fix: false } });
  const phone = await phoneOf(ben);
  await phone.tap(/Margaret/);
  await phone.sees(/^Near .*, Sampleford/, 'Wifi · within 50 m · updated just now');
  expect(phone.front.UNSAFE_getByType('MapCircle').props.radius).toBe(50);
  const pin = () => phone.front.UNSAFE_getByType('MapMarker').props;
  const current = pin();

  await watch.goSilent();
  await world.skip({ minutes: 6 });
  await phone.sees('Last known position', 'updated 6 min ago');
  expect(Math.abs(pin().hue - current.hue)).toBeGreaterThan(90);
  expect(pin().opacity).toBeLessThan(current.opacity);

  await world.skip({ minutes: 7 * 24 * 60 });
  await phone.sees('No position', 'Older positions are deleted');
});

test('a day spent far away on mast positions is drawn as wide circles, with no line to them', async () => {
  const { ben, watch } = await newFamily({
    timeZone: await zoneAtNoon(),
    watch: { lat: 51.15, lng: 0.88 },
  });
  for (const lat of [51.73, 51.73, 51.77]) {
    await world.skip(60);
    await watch.set({ lat, fix: false, hears: 'cell' });
    await world.settle();
  }
  const phone = await phoneOf(ben);
  await phone.tap('Margaret', 'History');
  await phone.sees('Wide circles are rough positions');

  const map = phone.front.getByLabelText(TRACK);
  const far = map.findAllByType('MapCircle').filter(({ props }) => props.center.latitude > 51.7);
  expect(far).toHaveLength(2);
  for (const { props } of far) expect(props.radius).toBeGreaterThanOrEqual(1600);
  const { latitude, latitudeDelta } = map.findByType('MapView').props.region;
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(51.77);
  expect(latitude - latitudeDelta / 2).toBeLessThan(51.15);
  const corners = map.findAllByType('MapPolyline').flatMap(({ props }) => props.coordinates);
  expect(corners.filter(corner => corner.latitude > 51.2)).toEqual([]);
});
