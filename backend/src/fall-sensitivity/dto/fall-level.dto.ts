import { FALL_LEVELS, type FallLevel } from '@family-sos/contract';
import { OneOf } from '../../http/input.js';

export class FallLevelDto {
  @OneOf(FALL_LEVELS)
  level!: FallLevel;
}
