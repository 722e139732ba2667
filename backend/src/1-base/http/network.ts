import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber has a whole /64 to pick addresses from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Where a request came from, as rate limits count it. */
export const Network = createParamDecorator((_, context) =>
  networkOf(context.switchToHttp().getRequest<Request>().ip ?? ''),
);
