import { Controller } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { AccountDeletion } from './account-deletion.service.js';

@Controller()
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletion) {}

  @Route('DELETE me')
  delete(@CurrentSession() { userId }: Session): Promise<void> {
    return this.deletion.delete(userId);
  }
}
