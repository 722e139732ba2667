import { FALL_LEVELS, type FallLevel } from '@family-sos/contract';
import { OneOf } from '../../../1-base/http/input.js';

export class FallLevelDto {
  @OneOf(FALL_LEVELS)
  level!: FallLevel;
}
