import type { Selectable } from 'kysely';
import type { CoreTables } from './core.js';
import type { FallTables } from './fall-sensitivity.js';

export type Tables = CoreTables & FallTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
