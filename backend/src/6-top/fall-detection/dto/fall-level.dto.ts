import { FALL_LEVELS, type FallLevel, type FallLevelChoice } from '@family-sos/contract';
import { OneOf } from '../../../1-base/http/input.js';

export class FallLevelDto implements FallLevelChoice {
  @OneOf(FALL_LEVELS)
  level!: FallLevel;
}
