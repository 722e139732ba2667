import type { Role } from '@family-sos/contract';
import { applyDecorators, SetMetadata, type ExecutionContext } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';

/** A role means that role or better in the family of the route's `:watchId` or `:alertId`. */
type Access = 'public' | 'signed-in' | Role;

const ACCESS = 'access';

/** Who may call a route. A route that does not say is refused to everyone. */
export function Allow(access: Access): MethodDecorator & ClassDecorator {
  const mark = SetMetadata(ACCESS, access);
  return access === 'public' ? mark : applyDecorators(mark, ApiBearerAuth());
}

export function accessOf(context: ExecutionContext): Access | undefined {
  return (Reflect.getMetadata(ACCESS, context.getHandler()) ??
    Reflect.getMetadata(ACCESS, context.getClass())) as Access | undefined;
}
