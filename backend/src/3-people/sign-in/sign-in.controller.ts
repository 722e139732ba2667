import type { SignedIn, User } from '@family-sos/contract';
import { Body, Controller } from '@nestjs/common';
import { Network } from '../../1-base/http/network.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { Accounts } from './accounts.service.js';
import { ProfileDto } from './dto/profile.dto.js';
import { CodeRequestDto, SessionRequestDto } from './dto/sign-in.dto.js';
import { EmailCodes } from './email-codes.service.js';
import { CurrentSession } from './session.guard.js';
import { Sessions, type Session } from './sessions.service.js';

@Controller()
export class SignInController {
  constructor(
    private readonly codes: EmailCodes,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
  ) {}

  @Route('POST sign-in/codes')
  async emailCode(@Body() { email }: CodeRequestDto, @Network() network: string): Promise<void> {
    await this.codes.send(email, network);
  }

  @Route('POST sign-in/sessions')
  async signIn(
    @Body() { email, code }: SessionRequestDto,
    @Network() network: string,
  ): Promise<SignedIn> {
    await this.codes.redeem(email, code, network);
    const user = await this.accounts.findOrCreate(email);
    return { token: await this.sessions.begin(user.id), user };
  }

  @Route('DELETE sign-in/sessions/current')
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.end(session);
  }

  @Route('DELETE sign-in/sessions/others')
  signOutOthers(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endOthers(session);
  }

  @Route('GET me')
  readProfile(@CurrentSession() { userId }: Session): Promise<User> {
    return this.accounts.read(userId);
  }

  @Route('PATCH me')
  changeProfile(@CurrentSession() { userId }: Session, @Body() change: ProfileDto): Promise<User> {
    return this.accounts.change(userId, change);
  }
}
