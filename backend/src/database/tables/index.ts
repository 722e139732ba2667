import type { Selectable } from 'kysely';
import type { CoreTables } from './core.js';
import type { FallTables } from './fall-sensitivity.js';
import type { FamilyTables } from './family.js';
import type { LocationTables } from './location.js';
import type { PhoneBookTables } from './phone-book.js';
import type { PhotoTables } from './photos.js';

export type Tables = CoreTables &
  FallTables &
  FamilyTables &
  LocationTables &
  PhoneBookTables &
  PhotoTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
