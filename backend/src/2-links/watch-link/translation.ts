import type { EmergencyType } from '@family-sos/contract';
import type { InstantCommand } from '../../1-base/catalogue/payloads.js';
import type { Message } from './decoder.js';
import type { BookAck, FallAck, FallStep, QueuedCommand, Sighting, WatchReport } from './report.js';

const INSTANT_WORDS: Record<InstantCommand, string> = {
  ring: 'FIND',
  locate: 'CR',
  probe: 'VERNO',
  // A second switch that some models have. The others never answer it.
  'allow-fall-alarms': 'FON,1',
};
const STEP_AND_SCALE = /^(\d{1,2})(?:\+(\d{1,2}))?$/;

/** UTF-16, big-endian, in hex, so that no name can end a field or a frame. */
function encodeName(name: string): string {
  return Buffer.from(name, 'utf16le').swap16().toString('hex').toUpperCase();
}

export function commandContent(command: InstantCommand | QueuedCommand): string {
  if (typeof command === 'string') return INSTANT_WORDS[command];
  switch (command.kind) {
    case 'fall-switch':
      // The last 0 keeps the watch from phoning its centre number: the server does the escalating.
      return `FALLDOWN,${command.on ? 1 : 0},0`;
    case 'fall-step':
      return `LSSET,${command.step}+${command.scale}`;
    case 'book-write':
      // The last field is for a photo.
      return `PHBX,${command.slot},${encodeName(command.name)},${command.phone},`;
    case 'book-erase':
      return `DPHBX,${command.slot}`;
    case 'book-spacer':
      return INSTANT_WORDS.probe;
  }
}

function readStep(text: string): Partial<FallStep> | null {
  const [, step, scale] = STEP_AND_SCALE.exec(text) ?? [];
  if (step === undefined) return null;
  return scale === undefined
    ? { step: Number(step) }
    : { step: Number(step), scale: Number(scale) };
}

function readFallSetting(args: string[]): FallStep | null {
  const setting = args.find(field => field.startsWith('LS:')) ?? '';
  const { step, scale } = readStep(setting.slice('LS:'.length).trim()) ?? {};
  return step === undefined || scale === undefined ? null : { step, scale };
}

/** A value that cannot be read, such as ERROR, acknowledges nothing. */
function readFallAck({ word, args: [value = ''] }: Message): FallAck | null {
  const isBare = value === '' || value === 'OK';
  if (word === 'FALLDOWN') {
    if (isBare) return { kind: 'fall-switch' };
    return value === '0' || value === '1' ? { kind: 'fall-switch', on: value === '1' } : null;
  }
  if (word !== 'LSSET') return null;
  const values = isBare ? {} : readStep(value);
  return values && { kind: 'fall-step', ...values };
}

/** A lone 0 is failure and a lone 1 success. Any other number is the slot of an echoed command. */
function readBookAck({ word, args: [value = '', name] }: Message): BookAck | null {
  if (word === INSTANT_WORDS.probe) return { kind: 'book-spacer', refused: false };
  if (word !== 'PHBX' && word !== 'DPHBX') return null;
  const kind = word === 'PHBX' ? 'book-write' : 'book-erase';
  if (value === '0') return { kind, refused: true };
  if (value === '' || value === 'OK' || (value === '1' && !name)) return { kind, refused: false };
  return /^\d+$/.test(value) ? { kind, slot: Number(value), refused: false } : null;
}

function readSighting({ word, body }: Message): Sighting | null {
  if (!body) return null;
  const { recordedAt, lat, lng, accuracyM, accessPoints, cells } = body;
  const fix = body.fixValid && lat !== null && lng !== null ? { lat, lng, accuracyM } : null;
  return { recordedAt, buffered: word.startsWith('UD2'), fix, accessPoints, cells };
}

export function toReport(message: Message): WatchReport {
  const { kind, word, args, alarms, batteryPct } = message;
  const emergencies: EmergencyType[] = [];
  if (alarms.includes('sos') || alarms.includes('unknown')) emergencies.push('sos');
  if (alarms.includes('fall')) emergencies.push('fall');

  return {
    batteryPct,
    sighting: readSighting(message),
    emergencies,
    isAlarm: kind === 'alarm',
    // The server never sends POWEROFF, so this is no acknowledgement.
    poweredOff: word === 'POWEROFF',
    settings: kind === 'config' ? { fall: readFallSetting(args) } : null,
    fallAck: readFallAck(message),
    bookAck: readBookAck(message),
  };
}
