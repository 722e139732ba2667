import { NO_FAMILY_RESPONSE } from '@family-sos/contract';
import anyAscii from 'any-ascii';
import type { Tx } from '../../1-base/database/database.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { headlineOf, whatHappened } from '../alerts/alarm-words.js';
import type { AlertRow } from '../alerts/alert-rows.js';
import type { StepRow } from './steps.js';

export const ALERT_IS_OVER = 'Thank you. This alert is already over.';

const FEW_SHORT_WORDS = /^(?=.{1,16}$)(?:[a-z]+\.?[ '-]?){1,3}$/i;
const UNPRONOUNCEABLE = /[b-df-hj-np-tv-xz]{4}|\b[b-df-hj-np-tv-xz]{3}\b/i;
const CAPITALS = /[A-Z]{3}/;

/** The voice reads a name in Latin letters, and spells out any that it cannot pronounce. */
function isQuickToSay(name: string): boolean {
  const letters = anyAscii(name);
  return FEW_SHORT_WORDS.test(letters) && !UNPRONOUNCEABLE.test(letters) && !CAPITALS.test(letters);
}

/** What every call says before it asks for the key, which it must do within 8 s. */
function openingOf(watch: WatchRow, alert: AlertRow): string {
  const wearerName = isQuickToSay(watch.wearerName) ? watch.wearerName : 'Someone';
  return `Emergency. ${headlineOf({ ...watch, wearerName }, alert)}.`;
}

function speech(
  watch: WatchRow,
  alert: AlertRow,
  now: number,
  ask: string,
  more: string[],
): string {
  const story = whatHappened(watch, alert, now, { spoken: true });
  return [openingOf(watch, alert), ask, `${story}.`, ...more, ask].join(' ');
}

/** It holds no location, since anybody may pick the phone up and a voicemail keeps it. */
export const speechForMember = (watch: WatchRow, alert: AlertRow, now: number): string =>
  speech(watch, alert, now, 'Press 1 if you are on it.', []);

export const speechForContact = (
  watch: WatchRow,
  alert: AlertRow,
  now: number,
  place: string,
): string => speech(watch, alert, now, 'Press 1 if you will help.', [NO_FAMILY_RESPONSE, place]);

export async function replyToMember(tx: Tx, alert: AlertRow, step: StepRow): Promise<string> {
  if (alert.state === 'resolved') return ALERT_IS_OVER;
  if (alert.claimedBy === null) return 'Your answer does not count: you have left this family.';
  return alert.claimedBy === step.recipientId
    ? 'Thank you. You are on it. We are sending you the position by text.'
    : `Thank you. ${await nameOf(tx.sql, alert.claimedBy)} is already on it.`;
}

export async function replyToContact(tx: Tx, alert: AlertRow): Promise<string> {
  if (alert.state === 'resolved') return ALERT_IS_OVER;
  return alert.claimedBy === null
    ? 'Thank you. You have confirmed.'
    : `Thank you. ${await nameOf(tx.sql, alert.claimedBy)}, of the family, is on it too.`;
}
