import { Controller, Delete, HttpCode } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { AccountDeletion } from './account-deletion.service.js';

@Controller('me')
@Allow('signed-in')
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletion) {}

  @Delete()
  @HttpCode(204)
  delete(@CurrentSession() { userId }: Session): Promise<void> {
    return this.deletion.delete(userId);
  }
}
