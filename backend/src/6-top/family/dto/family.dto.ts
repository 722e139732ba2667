import {
  readInviteCode,
  ROLES,
  type InviteRedemption,
  type Role,
  type RoleChange,
} from '@family-sos/contract';
import { OneOf, Typed } from '../../../1-base/http/input.js';

export class RedeemDto implements InviteRedemption {
  @Typed(readInviteCode)
  code!: string;
}

export class RoleDto implements RoleChange {
  @OneOf(ROLES)
  role!: Role;
}
