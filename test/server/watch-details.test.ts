import { expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function withWatch(watch = 'none') {
  const world = await startWorld();
  const family = await world.family({ watch, contacts: 0 });
  const path = `watches/${family.watchId}`;
  const change = async (body, phone = family.anna) =>
    (await phone.request('PATCH', path, body)).body;
  return { world, ...family, path, change };
}

test('a change touches only the fields that it names, and the family sees it', async () => {
  const { ben, path, watchId, change } = await withWatch();
  const before = await ben.get(path);
  const live = await ben.openLive();
  await change({});
  await change({ lowBatteryPct: 13, planStatus: 'lapsed', imei: '123456789012345' });
  await live.expect({ type: 'changed', watchId });
  expect(await ben.get(path)).toEqual({ ...before, lowBatteryPct: 13 });
});

test('only an owner changes the details', async () => {
  const { ben, change } = await withWatch();
  expect(await change({ phoneNumber: '+447700900999' }, ben)).toMatchObject({
    code: 'not_allowed',
  });
});

test('what people really type is stored clean', async () => {
  const { change } = await withWatch();
  const typed = {
    wearerName: [
      ['  Bà   Nguyễn ', 'Bà Nguyễn'],
      ['\u200Fجدتي\u200F', 'جدتي'],
      ['奶奶 👵', '奶奶 👵'],
      ["<b>O'Neil</b>, [3G*]\n%s", "<b>O'Neil</b>, [3G*] %s"],
    ],
    phoneNumber: [
      ['+44 (0)7700 900-123', '+447700900123'],
      ['0044 7700 900124', '+447700900124'],
      ['\u202A+44 7700 900125\u202C', '+447700900125'],
    ],
    timeZone: [
      [' europe / paris ', 'Europe/Paris'],
      ['America/New York', 'America/New_York'],
      ['london', 'Europe/London'],
      ['Los Angeles', 'America/Los_Angeles'],
      ['São Paulo', 'America/Sao_Paulo'],
      ["St. John's", 'America/St_Johns'],
      ['Rome', 'Europe/Rome'],
      ['Japan', 'Asia/Tokyo'],
      ['Ho Chi Minh', 'Asia/Ho_Chi_Minh'],
      ['Kyiv', 'Europe/Kyiv'],
      ['Europe/Kiev', 'Europe/Kyiv'],
      ['Delhi', 'Asia/Kolkata'],
      ['Beijing', 'Asia/Shanghai'],
      ['UTC', 'UTC'],
    ],
  };
  for (const [field, pairs] of Object.entries(typed)) {
    for (const [text, stored] of pairs) {
      expect(await change({ [field]: text }), text).toMatchObject({ [field]: stored });
    }
  }
});

test('a refusal names its field and its cause, and changes nothing', async () => {
  const { anna, path, change } = await withWatch();
  const before = await anna.get(path);
  for (const [field, values, message] of [
    ['wearerName', ['', ' \u200B ', null], 'Enter a name.'],
    ['wearerName', ['a'.repeat(61)], 'Use 60 characters or fewer.'],
    ['phoneNumber', ['07700 900123'], 'Start with the country code, like +44 7700 900123.'],
    ['phoneNumber', ['+44 77'], 'That number is too short.'],
    [
      'timeZone',
      ['', null, 'Ashford', 'BST', 'GMT', 'IST', 'GMT+1', '+01:00', 'Europe'],
      'Enter the main city of the time zone, like London or New York.',
    ],
    ['lowBatteryPct', [9, 31, 12.5, '20', null], 'Choose a whole number from 10 to 30.'],
  ]) {
    for (const value of values) {
      const answer = await change({ wearerName: 'Peggy', [field]: value });
      expect(answer, String(value)).toEqual({ code: 'invalid_input', field, message });
    }
  }
  expect(await anna.get(path)).toEqual(before);
});

test('raising the threshold above the battery alerts the family at once', async () => {
  const { ben, change } = await withWatch({ batteryPct: 25 });
  expect((await change({ lowBatteryPct: 10 })).openAlerts).toEqual([]);
  expect((await change({ lowBatteryPct: 30 })).openAlerts).toMatchObject([{ type: 'low_battery' }]);
  await ben.expectPush({ alertType: 'low_battery' });
});

test('a city is never guessed among its namesakes, which a search lists with their times', async () => {
  const { anna, change } = await withWatch();
  for (const timeZone of ['San Juan', 'Manchester', 'San Francisco']) {
    expect((await change({ timeZone })).message).toContain('Several places have that name');
  }

  const search = typed => anna.get(`time-zones?search=${encodeURIComponent(typed)}`);
  expect(await search('san juan')).toEqual(
    expect.arrayContaining([
      {
        city: 'San Juan',
        region: 'Puerto Rico',
        timeZone: 'America/Puerto_Rico',
        utcOffsetMinutes: -240,
      },
      expect.objectContaining({ region: 'Argentina', utcOffsetMinutes: -180 }),
    ]),
  );
  for (const [typed, city, timeZone] of [
    ['Manchester', 'Manchester', 'Europe/London'],
    ['manchester, new hampshire', 'Manchester', 'America/New_York'],
    [' san fran', 'San Francisco', 'America/Los_Angeles'],
    ['DELHI', 'Delhi', 'Asia/Kolkata'],
    ['Kiev', 'Kyiv', 'Europe/Kyiv'],
    ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
    ['Ciudad Juarez', 'Ciudad Juárez', 'America/Ciudad_Juarez'],
    ['Japan', 'Tokyo', 'Asia/Tokyo'],
  ]) {
    expect((await search(typed))[0], typed).toMatchObject({ city, timeZone });
    expect((await change({ timeZone })).timeZone).toBe(timeZone);
  }
  expect(await search('?!')).toEqual([]);
});

test("the watch's own number is never an emergency contact, whichever of the two changes", async () => {
  const { anna, path, phoneNumber, change } = await withWatch();
  const ruth = await anna.post(`${path}/contacts`, { name: 'Ruth', phone: '+447700900777' });
  const typed = phoneNumber.replace('+44', '0044 (0)');
  for (const { body } of [
    await anna.request('POST', `${path}/contacts`, { name: 'Mum', phone: typed }),
    await anna.request('PATCH', `${path}/contacts/${ruth.id}`, { phone: typed }),
  ]) {
    expect(body).toMatchObject({ field: 'phone', message: expect.stringContaining('own number') });
  }
  expect(await change({ phoneNumber: ruth.phone })).toMatchObject({
    field: 'phoneNumber',
    message: expect.stringContaining('Ruth'),
  });
});
