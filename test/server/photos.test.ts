import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_PHOTO_BYTES } from '@family-sos/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

const plain = (background, width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background } });

async function withWatch() {
  const world = await startWorld();
  const family = await world.family({ watch: 'none', contacts: 0 });
  const path = `watches/${family.watchId}/photo`;
  const upload = (bytes, phone = family.anna) =>
    phone.request('PUT', path, bytes, { 'content-type': 'image/jpeg' });
  async function download(phone = family.ben) {
    const { wearerPhotoUrl } = await phone.get(`watches/${family.watchId}`);
    const answer = await fetch(world.url + wearerPhotoUrl, { headers: phone.headers });
    return { headers: answer.headers, bytes: Buffer.from(await answer.arrayBuffer()) };
  }
  return { world, ...family, path, upload, download };
}

/** Which of red, green and blue is strongest at this point. */
async function colourAt(jpeg, left, top) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
}

test('a JPEG, PNG or WebP reaches the family as a JPEG with safe headers, under a new address each time', async () => {
  const { upload, download } = await withWatch();
  const addresses = new Set();
  for (const [format, colour] of Object.entries({ jpeg: 'red', png: 'green', webp: 'blue' })) {
    const { body } = await upload(await plain(colour).toFormat(format).toBuffer());
    addresses.add(body.wearerPhotoUrl);
    const { headers, bytes } = await download();
    expect(await colourAt(bytes, 100, 100)).toBe(colour);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      'cross-origin-resource-policy': 'same-origin',
    });
  }
  expect(addresses.size).toBe(3);
});

test("a phone's 12-megapixel photo is stored small and upright, with no position or other metadata", async () => {
  const { upload, download } = await withWatch();
  const leftHalf = await plain('red', 2016, 3024).png().toBuffer();
  const photo = await plain('blue', 4032, 3024)
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 8/1 47/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">12 Mill Lane</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ exif: {}, xmp: {}, orientation: 6 });
  await upload(Buffer.concat([photo, Buffer.from('12 Mill Lane')]));

  const { bytes } = await download();
  const { width, height, exif, xmp, iptc, comments } = await sharp(bytes).metadata();
  expect({ width, height, exif, xmp, iptc, comments }).toEqual({ width: 288, height: 288 });
  expect(bytes.includes('Mill Lane')).toBe(false);
  expect([await colourAt(bytes, 20, 20), await colourAt(bytes, 20, 260)]).toEqual(['red', 'blue']);
});

test('anything but a whole photo is refused, and the earlier photo stays', async () => {
  const { upload, download } = await withWatch();
  const jpeg = await plain('red').jpeg().toBuffer();
  await upload(jpeg);
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('<html>Margaret</html>'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.concat([jpeg.subarray(0, 3), randomBytes(500)]),
    jpeg.subarray(0, jpeg.length / 2),
    await plain('blue').gif().toBuffer(),
    await plain('blue').tiff().toBuffer(),
    await plain('blue', 8000, 8000).png().toBuffer(),
  ]) {
    expect(await upload(bytes)).toMatchObject({
      status: 400,
      body: { field: 'photo', message: expect.stringContaining('JPEG, PNG or WebP') },
    });
  }
  expect(await colourAt((await download()).bytes, 100, 100)).toBe('red');
});

test('a photo over the limit is refused before it has all been sent', async () => {
  const { anna, path, upload } = await withWatch();
  const refusal = { code: 'too_large', message: 'Use a photo of up to 5 MB.', field: 'photo' };
  expect(await upload(Buffer.alloc(4 * MAX_PHOTO_BYTES))).toMatchObject({
    status: 413,
    body: refusal,
  });

  for (const [length, sent] of [
    [{ 'content-length': MAX_PHOTO_BYTES + 1 }, 10],
    [{ 'transfer-encoding': 'chunked' }, MAX_PHOTO_BYTES + 1],
  ]) {
    const headers = { ...anna.headers, ...length };
    const unfinished = request(`${anna.base()}/${path}`, { method: 'PUT', headers });
    unfinished.write(Buffer.alloc(sent));
    const [answer] = await once(unfinished, 'response');
    expect(await json(answer)).toEqual(refusal);
    unfinished.destroy();
  }
});

test('only the family sees the photo, and only an owner changes or removes it', async () => {
  const { world, anna, ben, path, upload, watchId } = await withWatch();
  const jpeg = await plain('red').jpeg().toBuffer();
  await upload(jpeg);
  const zed = await world.signIn('Zed');
  expect((await world.stranger.request('GET', path)).status).toBe(401);
  expect((await zed.request('GET', path)).body.code).toBe('not_a_member');
  expect((await upload(jpeg, zed)).body.code).toBe('not_a_member');
  expect((await upload(jpeg, ben)).body.code).toBe('not_allowed');
  expect((await ben.request('DELETE', path)).body.code).toBe('not_allowed');

  await anna.delete(path);
  expect((await ben.request('GET', path)).status).toBe(404);
  expect((await ben.get(`watches/${watchId}`)).wearerPhotoUrl).toBeNull();
});
