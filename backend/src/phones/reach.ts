import { isLocalToken } from '@family-sos/contract';
import type { Channels } from '../channels/channels.js';
import type { Row } from '../database/tables/index.js';

type DeviceRow = Row<'devices'>;

export const showsAlerts = (device: DeviceRow): boolean => device.blockedAt === null;

/** A closed app is woken only through a relay, with a token that the phone's system honours. */
export const isWakeable = (channels: Channels, device: DeviceRow): boolean =>
  channels.push !== null && !isLocalToken(device.pushToken) && device.tokenDeadAt === null;
