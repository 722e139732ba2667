/** One kind of typed input. Forms and the server both read it through the same rule. */
export type InputRule = (typed: string) => Reading;
type Reading = { value: string; problem?: undefined } | { problem: string };

export const SIGN_IN_CODE_LENGTH = 6;
/** How long an emailed, texted or spoken code works. */
export const CODE_LIFE_MINUTES = 10;
/** The length of pairing and invite codes. */
export const CODE_LENGTH = 8;
const MAX_NAME_LENGTH = 60;
const MAX_ADDRESS_LENGTH = 120;

/** Marks that come along when text is pasted, and that can reorder the text around a name. */
const INVISIBLE = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SEPARATORS = /[\s.\-\u2010-\u2015\u2212]/g;
/** Arabic-Indic, Persian, Devanagari and Bengali digits, which those keypads type. */
const LOCAL_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;

function plainDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String((code < 0x900 ? code : code - 6) % 16);
}

/** Drops invisible marks and outer spaces, and turns full-width and local digits into plain ones. */
export function plainText(typed: string): string {
  return typed.normalize('NFKC').replace(INVISIBLE, '').replace(LOCAL_DIGITS, plainDigit).trim();
}

function codeRule(shape: RegExp, problem: string): InputRule {
  return typed => {
    const value = plainText(typed).replace(SEPARATORS, '').toUpperCase();
    return shape.test(value) ? { value } : { problem };
  };
}

function letterCodeRule(name: string): InputRule {
  return codeRule(
    new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
    `The ${name} has ${CODE_LENGTH} letters and digits.`,
  );
}

export const readSignInCode = codeRule(
  new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
  `Enter the ${SIGN_IN_CODE_LENGTH} digits of the code.`,
);
export const readImei = codeRule(/^\d{15}$/, 'The IMEI has 15 digits. It is on the watch label.');
export const readPairingCode = letterCodeRule('pairing code');
export const readInviteCode = letterCodeRule('invite code');

const EMAIL = /^[^\s\p{C}@,;:<>()[\]\\"]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const readEmail: InputRule = typed => {
  const value = plainText(typed).toLowerCase();
  return value.length <= 254 && EMAIL.test(value)
    ? { value }
    : { problem: 'Enter one email address, like name@example.com.' };
};

export function nameRule(maxLength: number): InputRule {
  return typed => {
    const value = typed
      .replace(INVISIBLE, '')
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .normalize('NFC')
      .trim();
    if (!/[^\p{Cf}\s]/u.test(value)) return { problem: 'Enter a name.' };
    if ([...value].length > maxLength) return { problem: `Use ${maxLength} characters or fewer.` };
    return { value };
  };
}

export const readName = nameRule(MAX_NAME_LENGTH);

/** May be empty. An address that was pasted as several lines becomes one, with commas. */
export const readHomeAddress: InputRule = typed => {
  const lines = typed.split(/[\r\n]+/).map(line => line.trim().replace(/,$/, ''));
  const address = lines.filter(line => /[^\p{C}\s]/u.test(line)).join(', ');
  return address ? nameRule(MAX_ADDRESS_LENGTH)(address) : { value: '' };
};
