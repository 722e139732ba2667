import type { Selectable } from 'kysely';
import type { AlertTables } from './alerts.js';
import type { ChannelTables } from './channels.js';
import type { EscalationTables } from './escalation.js';
import type { FallTables } from './fall-sensitivity.js';
import type { LocationTables } from './location.js';
import type { PeopleTables } from './people.js';
import type { PhoneBookTables } from './phone-book.js';
import type { ServerTables } from './server.js';
import type { TelephonyTables } from './telephony.js';
import type { WatchTables } from './watches.js';

export type Tables = AlertTables &
  ChannelTables &
  EscalationTables &
  FallTables &
  LocationTables &
  PeopleTables &
  PhoneBookTables &
  ServerTables &
  TelephonyTables &
  WatchTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
