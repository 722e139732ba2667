// The watch's side of the wire. It shares no code with the server's, so that each checks the other.
import { cellAt, routersAt } from '../outsiders/town.js';
import type { WatchSettings } from './memory.js';

export const STATUS = {
  none: 0,
  sos: 0x0001_0000,
  fall: 0x0020_0000,
  lowBattery: 0x0000_0009,
} as const;

const HEADER = /^\[(3G|SG)\*(\d+)\*([0-9a-f]{4})\*/i;

export function wireId(imei: string): string {
  return imei.slice(4, 14);
}

function hex(value: number, digits: number): string {
  return value.toString(16).toUpperCase().padStart(digits, '0');
}

export function encodeFrame(prefix: string, id: string, content: string): string {
  return `[${prefix}*${id}*${hex(content.length, 4)}*${content}]`;
}

export interface HeardFrame {
  prefix: string;
  content: string;
}

/** Takes the whole frames off the front of `held`. One with a wrong id or length is dropped. */
export function decodeFrames(id: string, held: string): { frames: HeardFrame[]; rest: string } {
  const pieces = held.split(']');
  const rest = pieces.pop() ?? '';
  const frames = pieces.flatMap(frame => {
    const [header = '', prefix = '', frameId, length = ''] = HEADER.exec(frame) ?? [];
    const content = frame.slice(header.length);
    return frameId === id && content.length === parseInt(length, 16) ? [{ prefix, content }] : [];
  });
  return { frames, rest };
}

export function heartbeatContent({ batteryPct, batterySecond }: WatchSettings): string {
  return batterySecond ? `LK,0,${batteryPct},0` : `LK,1200,0,${batteryPct}`;
}

type Senses = Pick<WatchSettings, 'fix' | 'hears' | 'lat' | 'lng' | 'batteryPct'>;

function cellsAndWifi({ hears, lat, lng }: Senses): string {
  const { areaCode, cellId } = cellAt({ lat, lng });
  const routers = hears === 'wifi' ? routersAt({ lat, lng }) : [];
  return [
    hears === 'nothing' ? '0' : `1,1,001,01,${areaCode},${cellId},100`,
    routers.length,
    ...routers.map(({ mac, signalDbm }) => `Home,${mac},${signalDbm}`),
  ].join();
}

/** The fields that follow the word of a position or an alarm. */
export function positionBody(at: number, senses: Senses, status: number): string {
  const { fix, lat, lng, batteryPct } = senses;
  const stamp = new Date(at)
    .toISOString()
    .replace(/^\d\d(\d\d)-(\d\d)-(\d\d)T(\d\d):(\d\d):(\d\d).*/, '$3$2$1,$4$5$6');
  const degrees = (value: number, positive: string, negative: string) =>
    `${Math.abs(value).toFixed(6)},${value < 0 ? negative : positive}`;
  const place = fix ? `A,${degrees(lat, 'N', 'S')},${degrees(lng, 'E', 'W')}` : 'V,0.0,N,0.0,E';
  const motion = `0.00,0.0,0.0,${fix ? 7 : 0},80`;
  const accuracy = fix ? '12.0' : '0.0';
  return [
    stamp,
    place,
    motion,
    batteryPct,
    '1200,0',
    hex(status, 8),
    cellsAndWifi(senses),
    accuracy,
  ].join();
}

/** Names in the phone book are UTF-16, big-endian, in hex. */
export function decodeName(hexName: string): string {
  return new TextDecoder('utf-16be').decode(Buffer.from(hexName, 'hex'));
}
