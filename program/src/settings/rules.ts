import { isIP } from 'node:net';
import { makeExactValidator } from 'envalid';
import { AddressRanges } from './address-ranges.js';

/** A rule's complaint never quotes the value, which may hold a password. */
function rule<Value>(complaint: string, read: (text: string) => Value | undefined) {
  return makeExactValidator<Value>(text => {
    const value = read(text);
    if (value === undefined) throw new Error(complaint);
    return value;
  });
}

const textRule = (complaint: string, fits: (text: string) => boolean) =>
  rule(complaint, text => (fits(text) ? text : undefined));

const listIn = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);

function isUrl(text: string, schemes: string[]): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return hostname !== '' && schemes.includes(protocol.slice(0, -1));
}

const WEB = ['http', 'https'];
const MIN_SECRET_LENGTH = 32;

export const anyText = textRule('must be one line', text => !/\p{Cc}/u.test(text));

export const secret = textRule(
  `must have at least ${MIN_SECRET_LENGTH} characters`,
  text => text.length >= MIN_SECRET_LENGTH,
);

export const host = textRule(
  'must be an IP address or a host name, with no port',
  text => isIP(text) !== 0 || /^[a-z][a-z\d.-]*$/i.test(text),
);

/** 0 asks the system for a free port. */
export const port = rule('must be a port number', text =>
  /^\d+$/.test(text) && Number(text) <= 65535 ? Number(text) : undefined,
);

export const count = rule('must be a whole number from 1 to 999', text =>
  /^[1-9]\d{0,2}$/.test(text) ? Number(text) : undefined,
);

export const webUrl = textRule('must be an http:// or https:// address', text => isUrl(text, WEB));

export const smtpUrl = textRule('must be an smtp:// or smtps:// address', text =>
  isUrl(text, ['smtp', 'smtps']),
);

export const sender = textRule('must be one email address, with or without a name', text =>
  /^(?:[^\s<>@,]+@[^\s<>@,]+|[^<>\p{Cc}]*<[^\s<>@,]+@[^\s<>@,]+>)$/u.test(text),
);

export const sipAccount = textRule('must look like sip:caller@host', text =>
  /^sips?:[^\s@<>]+@[^\s@<>]+$/.test(text),
);

export const yesOrNo = rule('must be yes or no', text =>
  /^(yes|true|no|false)$/i.test(text) ? /^[yt]/i.test(text) : undefined,
);

export const dialPrefix = rule('must be +, none, or digits such as 00', text => {
  if (text.toLowerCase() === 'none') return '';
  return /^(\+|\d+\+?)$/.test(text) ? text : undefined;
});

export const phoneNumber = rule(
  'must be a plus sign, a country code and digits',
  text => /^\+\d{7,15}$/.exec(text.replace(/[\s-]/g, ''))?.[0],
);

/** Some carriers block a text that has a link. */
export const mapLink = rule('must be a web address with {lat} and {lng} in it, or none', text => {
  if (text.toLowerCase() === 'none') return { template: null };
  const fits = isUrl(text, WEB) && text.includes('{lat}') && text.includes('{lng}');
  return fits ? { template: text } : undefined;
});

/** A misspelt scheme must not be taken for a file's name. A Unix socket's address has no host. */
const isDatabase = (text: string): boolean =>
  /^postgres(ql)?:\/\//.test(text)
    ? URL.canParse(text.replace('@/', '@socket/'))
    : !/^[a-z]{2,}:|:\/\//i.test(text);

export const anyDatabase = textRule(
  'must be a file path, :memory: or a postgres:// address',
  isDatabase,
);

export const lastingDatabase = textRule(
  'must be a file path or a postgres:// address (:memory: would lose every alert at a restart)',
  text => isDatabase(text) && text !== ':memory:',
);

export const addressRanges = rule(
  'must list IP addresses, ranges such as 192.0.2.0/24, or loopback',
  text => AddressRanges.read(listIn(text)),
);

export const oneOf = <Word extends string>(words: readonly Word[]) =>
  rule(`must be one of ${words.join(', ')}`, text =>
    words.find(word => word === text.toLowerCase()),
  );

export const someOf = <Word extends string>(words: readonly Word[]) =>
  rule(`must list some of ${words.join(', ')}`, text => {
    const named = new Set(listIn(text.toLowerCase()));
    const known = words.filter(word => named.has(word));
    return known.length === named.size ? known : undefined;
  });
