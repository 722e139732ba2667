import type { Device, DeviceStatus } from '@family-sos/contract';
import { Body, Controller } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.service.js';
import { Devices } from './devices.service.js';
import { DeviceDto } from './dto/device.dto.js';

@Controller()
export class DevicesController {
  constructor(private readonly devices: Devices) {}

  @Route('GET devices/current')
  status(@CurrentSession() session: Session): Promise<DeviceStatus> {
    return this.devices.status(session);
  }

  @Route('PUT devices/current')
  register(@CurrentSession() session: Session, @Body() device: DeviceDto): Promise<Device> {
    return this.devices.register(session, device);
  }

  @Route('DELETE devices/current')
  remove(@CurrentSession() session: Session): Promise<void> {
    return this.devices.remove(session);
  }
}
