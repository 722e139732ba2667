import { PLATFORMS, type DeviceRegistration, type Platform } from '@family-sos/contract';
import { OneOf, readOpaque, Typed } from '../../http/input.js';

export class DeviceDto implements DeviceRegistration {
  @Typed(readOpaque)
  pushToken!: string;

  @OneOf(PLATFORMS)
  platform!: Platform;
}
