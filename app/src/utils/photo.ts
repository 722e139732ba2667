/** A JPEG as a data URI, which an Image can show and the cache can save. */
export type Photo = string;

const PREFIX = 'data:image/jpeg;base64,';

export const photoFromBase64 = (base64: string): Photo => PREFIX + base64;

export function photoFromBytes(bytes: Uint8Array): Photo {
  return photoFromBase64(btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')));
}

export function bytesOfPhoto(photo: Photo): Uint8Array {
  return Uint8Array.from(atob(photo.slice(PREFIX.length)), letter => letter.charCodeAt(0));
}
