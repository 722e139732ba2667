import type { EmergencyType } from '@family-sos/contract';
import type { Message } from './decoder.js';
import type {
  Acknowledgement,
  FallStep,
  InstantCommand,
  QueuedCommand,
  Sighting,
  WatchReport,
} from './report.js';

const INSTANT_WORDS: Record<InstantCommand, string> = {
  ring: 'FIND',
  locate: 'CR',
  probe: 'VERNO',
};
const STEP_AND_SCALE = /^(\d{1,2})(?:\+(\d{1,2}))?$/;

export function commandContent(command: InstantCommand | QueuedCommand): string {
  if (typeof command === 'string') return INSTANT_WORDS[command];
  // The last 0 keeps the watch from phoning its centre number: the server does the escalating.
  if (command.kind === 'fall-switch') return `FALLDOWN,${command.on ? 1 : 0},0`;
  return `LSSET,${command.step}+${command.scale}`;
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
function readAcknowledgement({ word, args: [value = ''] }: Message): Acknowledgement | null {
  const isBare = value === '' || value === 'OK';
  if (word === 'FALLDOWN') {
    if (isBare) return { kind: 'fall-switch' };
    return value === '0' || value === '1' ? { kind: 'fall-switch', on: value === '1' } : null;
  }
  if (word !== 'LSSET') return null;
  const values = isBare ? {} : readStep(value);
  return values && { kind: 'fall-step', ...values };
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
    acknowledgement: kind === 'ack' ? readAcknowledgement(message) : null,
  };
}
