import { createParamDecorator } from '@nestjs/common';
import type { Caller } from './membership.js';

/** The member whom `MembershipGuard` has let through. */
export const CurrentCaller = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<{ caller: Caller }>().caller,
);
