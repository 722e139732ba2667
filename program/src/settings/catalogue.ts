import { AddressRanges } from './address-ranges.js';
import * as rules from './rules.js';

export const CHANNEL_NAMES = ['email', 'text', 'call'] as const;
export type ChannelName = (typeof CHANNEL_NAMES)[number];

export const LISTENING = {
  HOST: rules.host({ default: '127.0.0.1', desc: 'Where the API listens (127.0.0.1)' }),
  PORT: rules.port({ default: 3000, desc: "The API's port (3000)" }),
  WATCH_PORT: rules.port({ default: 5093, desc: 'The port that watches connect to (5093)' }),
};

export const DATABASE = {
  DATABASE_URL: rules.lastingDatabase({ desc: "A SQLite file's path, or a postgres:// address" }),
};

export const SERVER = {
  WATCH_HOST: rules.host({ default: undefined, desc: 'Where the watch port listens (as HOST)' }),
  WATCH_SOURCES: rules.addressRanges({
    default: AddressRanges.loopback,
    desc: 'The address ranges that watches may connect from (loopback)',
  }),
  TRUSTED_PROXIES: rules.addressRanges({
    default: AddressRanges.none,
    desc: 'The proxies whose X-Forwarded-For is believed (none)',
  }),
  CALL_LINES: rules.count({
    default: undefined,
    desc: 'How many calls the trunk carries at once (80)',
  }),
  LOG_LEVEL: rules.oneOf(['debug', 'info', 'warn', 'error'])({
    default: 'info',
    desc: 'debug, info, warn or error (info)',
  }),
};

export const SWITCHES = {
  CHANNELS_OFF: rules.someOf(CHANNEL_NAMES)({
    default: [],
    desc: 'The channels to do without: any of email, text, call',
  }),
};

export const EMAIL = {
  SMTP_URL: rules.smtpUrl({ desc: 'The mail server, as smtps://user:password@host' }),
  EMAIL_FROM: rules.sender({ desc: 'The address that sign-in codes come from' }),
};

export const TEXT = {
  KANNEL_URL: rules.webUrl({ desc: "Kannel's sendsms address, with its username and password" }),
  KANNEL_STATUS_URL: rules.webUrl({
    default: undefined,
    desc: "Kannel's status.txt, which shows a lost carrier before a text does",
  }),
  TEXT_FROM: rules.anyText({ desc: 'The number or name that texts come from' }),
  RECEIPTS_URL: rules.webUrl({ desc: "This server's address as Kannel reaches it" }),
};

export const MAP = {
  MAP_LINK: rules.mapLink({ desc: 'The link in a text, with {lat} and {lng}, or none' }),
};

export const CALL = {
  SIP_ACCOUNT: rules.sipAccount({ desc: 'The caller and the trunk, as sip:caller@host' }),
  SIP_USER: rules.anyText({ default: undefined, desc: "The trunk's user name, if it asks" }),
  SIP_PASSWORD: rules.anyText({ default: undefined, desc: "The trunk's password, if it asks" }),
  SIP_REGISTER: rules.yesOrNo({
    default: false,
    desc: 'yes, if the trunk needs registration (no)',
  }),
  SIP_SRTP: rules.yesOrNo({
    default: undefined,
    desc: 'Whether the audio must be encrypted (yes with TLS, otherwise no)',
  }),
  SIP_DIAL_PREFIX: rules.dialPrefix({
    default: '+',
    desc: "What is dialled for a number's plus sign: +, none, or digits such as 00 (+)",
  }),
  SIP_CALLER_NUMBER: rules.phoneNumber({
    default: undefined,
    desc: "The number that people see, if it is not the account's caller",
  }),
  SIP_INTERFACE: rules.anyText({
    default: undefined,
    desc: 'The network interface or local address that calls leave by',
  }),
};

export const RELAY = {
  PUSH_RELAY_URL: rules.webUrl({ desc: 'Your relay, which wakes closed apps' }),
  PUSH_RELAY_SECRET: rules.secret({ desc: 'The key that signs what is posted to the relay' }),
};

export const LOOK_UPS = {
  LOCATOR_URL: rules.webUrl({ default: undefined, desc: 'An Ichnaea server, for wifi positions' }),
  GEOCODER_URL: rules.webUrl({ default: undefined, desc: 'A Nominatim server, for addresses' }),
};

export const DEMO = {
  ...LISTENING,
  DATABASE_URL: rules.anyDatabase({
    default: 'data/stand-in.sqlite',
    desc: 'A file path, :memory: or postgres://… (data/stand-in.sqlite)',
  }),
  MAP_LINK: rules.mapLink({ default: undefined, desc: MAP.MAP_LINK.desc }),
};

export const SERVE_SECTIONS = {
  Settings: { ...DATABASE, ...LISTENING, ...SERVER, ...SWITCHES },
  'Email, unless it is off': EMAIL,
  'Texts, unless they are off': { ...TEXT, ...MAP },
  'Calls, unless they are off': CALL,
  Optional: { ...RELAY, ...LOOK_UPS },
};
