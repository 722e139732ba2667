import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A real picture for the camera to take. */
export const PICTURE = readFileSync(join(__dirname, '../../src/assets/images/icon.png'));

/** The photos that the app is drawing, as data URIs. */
export function photosOn(phone) {
  return phone.app.screen
    .UNSAFE_queryAllByType('Image')
    .map(({ props }) => props.source.uri)
    .filter(uri => uri?.startsWith('data:'));
}

export async function takePhoto(phone, button, bytes = PICTURE) {
  phone.camera.picture = bytes;
  await phone.tap(button, 'Take photo');
  await phone.stopsSeeing('Take photo');
}
