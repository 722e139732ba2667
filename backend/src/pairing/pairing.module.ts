import { Module } from '@nestjs/common';
import { FallSensitivityModule } from '../fall-sensitivity/fall-sensitivity.module.js';
import { OverviewModule } from '../overview/overview.module.js';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { PairingController } from './pairing.controller.js';
import { Pairing } from './pairing.js';

@Module({
  imports: [SignInModule, FallSensitivityModule, OverviewModule],
  controllers: [PairingController],
  providers: [Pairing],
})
export class PairingModule {}
