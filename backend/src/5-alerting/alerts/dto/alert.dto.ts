import {
  FALL_OUTCOMES,
  type AlertPage,
  type FallOutcome,
  type FallOutcomeRequest,
  type ReceiptRequest,
  type ResolveRequest,
} from '@family-sos/contract';
import { Omittable, OneOf, readOpaque, Typed } from '../../../1-base/http/input.js';
import { readInstant } from '../../../1-base/http/instant.js';

export class AlertPageDto implements AlertPage {
  @Omittable()
  @Typed(readOpaque)
  before?: string;
}

export class ResolveDto implements ResolveRequest {
  @Omittable()
  @Typed(readInstant)
  lastAlarmAt?: string;

  @Omittable()
  @OneOf(FALL_OUTCOMES)
  fallOutcome?: FallOutcome;
}

export class FallOutcomeDto implements FallOutcomeRequest {
  @OneOf(FALL_OUTCOMES)
  fallOutcome!: FallOutcome;
}

export class ReceiptDto implements ReceiptRequest {
  @Omittable()
  @Typed(readOpaque)
  pushId?: string;
}
