import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@family-sos/contract';

/** No 0, O, 1, I or L, which people mistake for each other. */
const CLEAR_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function draw(characters: string, length: number): string {
  return Array.from({ length }, () => characters[randomInt(characters.length)]).join('');
}

export const newDigits = (length = SIGN_IN_CODE_LENGTH): string => draw('0123456789', length);

/** A pairing or invite code. */
export const newCode = (): string => draw(CLEAR_CHARACTERS, CODE_LENGTH);

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashSecret = (...parts: string[]): string => hash('sha256', parts.join('\n'), 'hex');
