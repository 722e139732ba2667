import { describeZone, NO_FAMILY_RESPONSE } from '@family-sos/contract';
import { Inject, Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { fitsFirstPart } from '../../2-links/channels/text-parts.js';
import { nameOf, shownName } from '../../3-people/sign-in/accounts.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { wearerTime } from '../../3-people/watch-records/wearer-time.js';
import { headlineOf, whatHappened } from '../alerts/alarm-words.js';
import { AlertPositions } from '../alerts/alert-positions.service.js';
import type { AlertRow } from '../alerts/alert-rows.js';
import { speechForContact, speechForMember } from './speeches.js';
import type { StepRow } from './steps.js';
import { speakPlace, writePlace, type Whereabouts } from './whereabouts.js';

/** A URL with `{lat}` and `{lng}` in it, or null for texts with no link. */
export const MAP_LINK = Symbol('MAP_LINK');

const letters = new Intl.Segmenter();

/**
 * A gateway may cut a text after its first part. So if the text's `essence` does not fit in that
 * part, a summary goes in front, with as much of the wearer's name as there is room for.
 */
function withSummary(
  watch: WatchRow,
  alert: AlertRow,
  { text, essence, brief }: { text: string; essence: string; brief?: string },
): string {
  if (fitsFirstPart(essence, text)) return text;
  const name = [...letters.segment(watch.wearerName)].map(({ segment }) => segment);
  const summary = (): string =>
    headlineOf({ ...watch, wearerName: name.join('').trim() }, alert) + (brief ? `, ${brief}` : '');
  while (name.length > 1 && !fitsFirstPart(summary(), text)) name.pop();
  return `${summary()}. ${text}`;
}

const whoIs = async (tx: Tx, userId: string | null): Promise<string> =>
  userId === null ? shownName(null) : nameOf(tx.sql, userId);

/** What members and contacts read and hear. Worded when sent, so that no location is stored twice. */
@Injectable()
export class Messages {
  constructor(
    private readonly positions: AlertPositions,
    @Inject(MAP_LINK) private readonly mapLink: string | null,
  ) {}

  async text(tx: Tx, watch: WatchRow, alert: AlertRow, { role, topic }: StepRow): Promise<string> {
    const { phoneNumber, wearerName, timeZone } = watch;
    const story = `${whatHappened(watch, alert, tx.now)}.`;
    if (topic === 'claimed') {
      return `${await whoIs(tx, alert.claimedBy)}, of ${wearerName}'s family, has taken over. ${story}`;
    }
    if (topic === 'resolved') {
      const when = `${wearerTime(watch, alert.resolvedAt ?? tx.now)} (${describeZone(timeZone)})`;
      return `The alert for ${wearerName} is over. ${await whoIs(tx, alert.resolvedBy)} resolved it at ${when}.`;
    }
    if (role === 'member' && topic === 'alarm') {
      const text = `${story} Open Family SOS to respond, or call the watch: ${phoneNumber}`;
      return withSummary(watch, alert, { text, essence: headlineOf(watch, alert) });
    }
    const where = await this.whereaboutsOf(tx, watch);
    const { place, essence, brief, more } = writePlace(where, this.mapLink);
    const standing = role === 'member' ? 'You are on it.' : NO_FAMILY_RESPONSE;
    const text = [story, place, standing, `Watch: ${phoneNumber}.`, ...more].join(' ');
    return withSummary(watch, alert, { text, essence: `${story} ${essence}`, brief });
  }

  async speech(tx: Tx, watch: WatchRow, alert: AlertRow, { role }: StepRow): Promise<string> {
    if (role === 'member') return speechForMember(watch, alert, tx.now);
    return speechForContact(watch, alert, tx.now, speakPlace(await this.whereaboutsOf(tx, watch)));
  }

  /** A message goes out even if the position cannot be read. */
  private async whereaboutsOf(tx: Tx, watch: WatchRow): Promise<Whereabouts> {
    const position = await tx.optional(() => this.positions.latest(tx.sql, watch, tx.now));
    return { position, homeAddress: watch.homeAddress, now: tx.now };
  }
}
