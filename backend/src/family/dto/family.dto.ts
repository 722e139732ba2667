import { readInviteCode } from '@family-sos/contract';
import { Typed } from '../../http/input.js';

export class RedeemDto {
  @Typed(readInviteCode)
  code!: string;
}
