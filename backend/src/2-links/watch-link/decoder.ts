import type { Cell } from '../../1-base/catalogue/payloads.js';
import { readPercent, readPositionBody, type PositionBody } from './position-body.js';

type AlarmKind =
  'sos' | 'fall' | 'low_battery' | 'removed' | 'charger_removed' | 'fence' | 'unknown';

/** A frame's content, in the protocol's own terms. */
export interface Message {
  kind:
    'heartbeat' | 'position' | 'alarm' | 'ack' | 'poll' | 'config' | 'identity' | 'media' | 'other';
  /** In upper case, like `args`. */
  word: string;
  args: string[];
  /** The content of the frame to answer with. */
  reply: string | null;
  batteryPct: number | null;
  body: PositionBody | null;
  alarms: AlarmKind[];
}

const ALARM_BITS: [AlarmKind, number][] = [
  ['sos', 1 << 16],
  ['fall', (1 << 21) | (1 << 22)],
  ['low_battery', 1 << 17],
  ['removed', 1 << 20],
  ['charger_removed', 1 << 14],
  ['fence', (1 << 18) | (1 << 19)],
];
const LOW_BATTERY_STATE = 1;
/** Whether the strap is closed and the wearer at rest. They say nothing of an alarm's cause. */
const WEARING_STATES = (1 << 3) | (1 << 4);

/** Voice clips and photos are discarded unread. Each word maps to its reply. */
const MEDIA = new Map([
  ['TK', 'TK,1'],
  ['JXTK', 'JXTKR,1'],
  ['TK2', null],
  ['IMG', null],
]);
const ACK = /^(?:FALLDOWN|LSSET|FON|FIND|CR|VERNO|UPLOAD|SOS[1-3]?|D?PHBX?[23]?)$/;
const IMEI = /^\d{15}$/;
/** Far more than a position with all of its cells and routers has. */
const MAX_FIELDS = 256;

function readAlarms({ status, wellFormed }: PositionBody, isAlarm: boolean): AlarmKind[] {
  const alarms = ALARM_BITS.filter(([, bits]) => (status ?? 0) & bits).map(([kind]) => kind);
  if (!isAlarm) return wellFormed ? alarms : [];
  if (alarms.includes('sos') || alarms.includes('fall')) return alarms;
  // Only a status that was surely read can make an alarm frame less than an emergency.
  if (!wellFormed) return ['unknown'];
  if (alarms.length > 0) return alarms;
  return [((status ?? 0) & ~WEARING_STATES) === LOW_BATTERY_STATE ? 'low_battery' : 'unknown'];
}

function radioOf(word: string): Cell['radio'] {
  if (word.includes('LTE')) return 'lte';
  return word.includes('WCDMA') ? 'wcdma' : 'gsm';
}

/** Some SG watches put the battery second, between two zeros. Their last 0 is then no reading. */
function readHeartbeatBattery([steps, second, third]: string[], prefix?: string): number | null {
  const secondPct = prefix === 'SG' && third === '0' ? readPercent(second) : null;
  if (!secondPct) return readPercent(third);
  return steps === '0' ? secondPct : null;
}

function interpret(word: string, args: string[], prefix?: string): Partial<Message> {
  const isAlarm = word.startsWith('AL');
  if (isAlarm || word.startsWith('UD') || word.startsWith('WT')) {
    const body = readPositionBody(args, radioOf(word));
    return {
      kind: isAlarm ? 'alarm' : 'position',
      reply: isAlarm ? 'AL' : null,
      batteryPct: body.batteryPct,
      body,
      alarms: readAlarms(body, isAlarm),
    };
  }

  switch (word) {
    case 'LK':
      return { kind: 'heartbeat', reply: word, batteryPct: readHeartbeatBattery(args, prefix) };
    case 'KA':
      return { kind: 'heartbeat', reply: word, batteryPct: readPercent(args[3]) };
    case 'TKQ':
    case 'TKQ2':
      return { kind: 'poll', reply: word };
    case 'CONFIG':
      return { kind: 'config', reply: 'CONFIG,1' };
    case 'INIT':
      return { kind: 'identity', reply: 'INIT,1' };
    case 'ICCID':
      return { kind: 'identity', reply: IMEI.test(args[1] ?? '') ? `RYIMEI,${args[1]}` : word };
    case 'CCID':
      return { kind: 'identity', reply: word };
    case 'RYIMEI':
      return { kind: 'identity' };
    default:
      // Neither is answered: an ack can be the command itself, so an echo would loop.
      return { kind: ACK.test(word) ? 'ack' : 'other' };
  }
}

/** Never throws: what cannot be read is left out, and an alarm stays an alarm. */
export function decode(content: string, prefix?: string): Message {
  const comma = content.indexOf(',');
  const word = (comma < 0 ? content : content.slice(0, comma)).trim().toUpperCase();
  const blank = { word, args: [], reply: null, batteryPct: null, body: null, alarms: [] };
  if (MEDIA.has(word)) return { ...blank, kind: 'media', reply: MEDIA.get(word) ?? null };

  const args = content
    .toUpperCase()
    .split(',', MAX_FIELDS)
    .slice(1)
    .map(field => field.trim());
  return { ...blank, kind: 'other', args, ...interpret(word, args, prefix) };
}
