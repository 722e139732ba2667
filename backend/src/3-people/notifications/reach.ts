import { isLocalToken, type ChannelKind, type ReachedBy } from '@family-sos/contract';
import type { Row } from '../../1-base/database/tables/index.js';

/** The channels to count on. Only whether each is there matters. */
type Ways = Record<ChannelKind, object | null>;
type DeviceRow = Row<'devices'>;
type OwnNumber = Pick<Row<'users'>, 'phone' | 'phoneVerifiedAt'>;

export const showsAlerts = (device: DeviceRow): boolean => device.blockedAt === null;

/** A closed app is woken only through a relay, with a token that the phone's system honours. */
export const isWakeable = (channels: Ways, device: DeviceRow): boolean =>
  channels.push !== null && !isLocalToken(device.pushToken) && device.tokenDeadAt === null;

/** Only a verified number is called. */
export const numberToCall = (channels: Ways, user: OwnNumber): string | null =>
  channels.voice && user.phoneVerifiedAt !== null ? user.phone : null;

/** A number gets texts whether or not it is verified. */
export const numberToText = (channels: Ways, user: OwnNumber): string | null =>
  channels.sms ? user.phone : null;

/** The strongest way to a member whose app is closed. `devices` are that member's own. */
export function reachedBy(channels: Ways, user: OwnNumber, devices: DeviceRow[]): ReachedBy {
  if (numberToCall(channels, user)) return 'call';
  if (devices.some(device => showsAlerts(device) && isWakeable(channels, device))) return 'relay';
  if (numberToText(channels, user)) return 'text';
  return channels.mail ? 'email' : 'nothing';
}
