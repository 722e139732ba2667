import type { Migration } from 'kysely';
import * as core from './0001-core.js';
import * as fallSensitivity from './0002-fall-sensitivity.js';

/** Applied in name order. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-core': core,
  '0002-fall-sensitivity': fallSensitivity,
};
