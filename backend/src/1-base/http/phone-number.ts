import { plainText, type InputRule } from '@family-sos/contract';
import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js';

const LENGTH_PROBLEMS = {
  INVALID_COUNTRY: 'That country code does not exist.',
  NOT_A_NUMBER: 'Enter one phone number, like +44 7700 900123.',
  TOO_SHORT: 'That number is too short.',
  TOO_LONG: 'That number is too long.',
  INVALID_LENGTH: 'That number has too few or too many digits.',
};

/** Mexican mobiles lost the 1 after +52 in 2019, but many address books still have it. */
const OLD_MEXICAN_MOBILE = /^\+52\W*1(?=(?:\W*\d){10}$)/;

/** Gives E.164 for any number that is possible, whether or not it is assigned. */
export const readPhoneNumber: InputRule = typed => {
  const text = plainText(typed)
    .replace(/^tel:\s*/i, '')
    .replace(/^\(?\s*(?:\+|00)\s*/, '+')
    .replace(/\(\s*0\s*\)/, '')
    .replace(OLD_MEXICAN_MOBILE, '+52');
  if (!/\d/.test(text)) return { problem: 'Enter a phone number.' };
  if (!text.startsWith('+')) {
    return { problem: 'Start with the country code, like +44 7700 900123.' };
  }
  const number = parsePhoneNumberFromString(text, { extract: false });
  if (number?.ext) return { problem: 'An extension cannot be dialled. Enter a direct number.' };
  if (number?.isPossible()) return { value: number.number };
  return { problem: LENGTH_PROBLEMS[validatePhoneNumberLength(text) ?? 'NOT_A_NUMBER'] };
};
