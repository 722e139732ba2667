import type { Migration } from 'kysely';
import * as core from './0001-core.js';
import * as fallSensitivity from './0002-fall-sensitivity.js';
import * as location from './0003-location.js';
import * as watchHealth from './0004-watch-health.js';
import * as phoneBook from './0005-phone-book.js';
import * as photos from './0006-photos.js';
import * as family from './0007-family.js';
import * as reach from './0008-reach.js';
import * as alarmTimes from './0009-alarm-times.js';
import * as waking from './0010-waking.js';
import * as access from './0011-access.js';
import * as realWatches from './0012-real-watches.js';
import * as fallTests from './0013-fall-tests.js';
import * as channelStates from './0014-channel-states.js';

/** Applied in name order. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-core': core,
  '0002-fall-sensitivity': fallSensitivity,
  '0003-location': location,
  '0004-watch-health': watchHealth,
  '0005-phone-book': phoneBook,
  '0006-photos': photos,
  '0007-family': family,
  '0008-reach': reach,
  '0009-alarm-times': alarmTimes,
  '0010-waking': waking,
  '0011-access': access,
  '0012-real-watches': realWatches,
  '0013-fall-tests': fallTests,
  '0014-channel-states': channelStates,
};
