import { PLATFORMS, type DeviceRegistration, type Platform } from '@family-sos/contract';
import { IsBoolean } from 'class-validator';
import { Omittable, OneOf, readOpaque, Typed } from '../../../1-base/http/input.js';

export class DeviceDto implements DeviceRegistration {
  @Typed(readOpaque)
  pushToken!: string;

  @OneOf(PLATFORMS)
  platform!: Platform;

  @Omittable()
  @IsBoolean({ message: 'This is true or false.' })
  blocked?: boolean;
}
