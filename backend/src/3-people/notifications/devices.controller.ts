import type { Device, DeviceStatus } from '@family-sos/contract';
import { Body, Controller, Delete, Get, HttpCode, Put } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.service.js';
import { Devices } from './devices.service.js';
import { DeviceDto } from './dto/device.dto.js';

@Controller('devices/current')
@Allow('signed-in')
export class DevicesController {
  constructor(private readonly devices: Devices) {}

  @Get()
  status(@CurrentSession() session: Session): Promise<DeviceStatus> {
    return this.devices.status(session);
  }

  @Put()
  register(@CurrentSession() session: Session, @Body() device: DeviceDto): Promise<Device> {
    return this.devices.register(session, device);
  }

  @Delete()
  @HttpCode(204)
  remove(@CurrentSession() session: Session): Promise<void> {
    return this.devices.remove(session);
  }
}
