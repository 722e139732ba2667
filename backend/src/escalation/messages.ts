import {
  alertHeadline,
  describeCoordinates,
  describeSpan,
  DAY,
  HOUR,
  POSITION_FRESH_MS,
  type Position,
} from '@family-sos/contract';
import { Inject, Injectable } from '@nestjs/common';
import type { AlertRow } from '../alerts/alert-rows.js';
import type { Tx } from '../database/database.js';
import { lesserOf } from '../database/lesser-work.js';
import { Log } from '../log/log.js';
import { Positions } from '../positions/positions.js';
import type { WatchRow } from '../watches/watches.js';
import { wearerTime } from '../watches/wearer-time.js';

/** A URL with `{lat}` and `{lng}` in it, or null for texts with no link. */
export const MAP_LINK = Symbol('MAP_LINK');

type SpanWording = (ms: number) => string;

/** A voice would spell the short units out letter by letter. */
const spokenSpan: SpanWording = ms =>
  describeSpan(ms)
    .replace('min', 'minutes')
    .replace('h', ms < 2 * HOUR ? 'hour' : 'hours');

function whatHappened(watch: WatchRow, alert: AlertRow, now: number, span: SpanWording): string {
  const age = now - alert.raisedAt;
  const when = wearerTime(watch, alert.raisedAt) + (age > DAY / 2 ? `, ${span(age)} ago` : '');
  return `${alertHeadline(alert.type, watch.wearerName)} at ${when}. No family member has responded.`;
}

function whereLabel(position: Position, now: number, span: SpanWording): string {
  const age = now - Date.parse(position.recordedAt);
  return age > POSITION_FRESH_MS ? `Last known position, ${span(age)} old` : 'Position';
}

const NO_POSITION = 'No position is known.';

/** What emergency contacts read and hear. Worded when sent, so that no location is stored twice. */
@Injectable()
export class Messages {
  constructor(
    private readonly positions: Positions,
    private readonly log: Log,
    @Inject(MAP_LINK) private readonly mapLink: string | null,
  ) {}

  async text(tx: Tx, watch: WatchRow, alert: AlertRow): Promise<string> {
    const { now } = tx;
    const position = await this.positionOf(tx, watch);
    const parts = [whatHappened(watch, alert, now, describeSpan), `Watch: ${watch.phoneNumber}.`];
    if (!position) return [...parts, NO_POSITION].join(' ');
    const near = position.address ? `near ${position.address}, ` : '';
    const place = `${near}${describeCoordinates(position)} (within ${position.accuracyM} m)`;
    const link = this.mapLink
      ?.replaceAll('{lat}', position.lat.toFixed(5))
      .replaceAll('{lng}', position.lng.toFixed(5));
    return [...parts, `${whereLabel(position, now, describeSpan)}: ${place}.`, link]
      .filter(Boolean)
      .join(' ');
  }

  async speech(tx: Tx, watch: WatchRow, alert: AlertRow): Promise<string> {
    const { now } = tx;
    const position = await this.positionOf(tx, watch);
    const place = position?.address
      ? `near ${position.address}`
      : position && describeCoordinates(position);
    const doubt = position?.source === 'cell' ? 'roughly ' : '';
    const where = position
      ? `${whereLabel(position, now, spokenSpan)}: ${doubt}${place}.`
      : NO_POSITION;
    return `Emergency. ${whatHappened(watch, alert, now, spokenSpan)} ${where} Press 1 if you will help.`;
  }

  /** A message goes out even if the position cannot be read. */
  private positionOf(tx: Tx, watch: WatchRow): Promise<Position | null> {
    return lesserOf(
      tx,
      this.log,
    )(({ sql, now }) => this.positions.latest(sql, watch, now, () => true));
  }
}
