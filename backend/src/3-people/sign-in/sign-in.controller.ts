import type { SignedIn, User } from '@family-sos/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { Network } from '../../1-base/http/network.js';
import { Accounts } from './accounts.service.js';
import { ProfileDto } from './dto/profile.dto.js';
import { CodeRequestDto, SessionRequestDto } from './dto/sign-in.dto.js';
import { EmailCodes } from './email-codes.service.js';
import { CurrentSession } from './session.guard.js';
import { Sessions, type Session } from './sessions.service.js';

@Controller()
@Allow('signed-in')
export class SignInController {
  constructor(
    private readonly codes: EmailCodes,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
  ) {}

  @Post('sign-in/codes')
  @Allow('public')
  @HttpCode(204)
  async emailCode(@Body() { email }: CodeRequestDto, @Network() network: string): Promise<void> {
    await this.codes.send(email, network);
  }

  @Post('sign-in/sessions')
  @Allow('public')
  async signIn(
    @Body() { email, code }: SessionRequestDto,
    @Network() network: string,
  ): Promise<SignedIn> {
    await this.codes.redeem(email, code, network);
    const user = await this.accounts.findOrCreate(email);
    return { token: await this.sessions.begin(user.id), user };
  }

  @Delete('sign-in/sessions/current')
  @HttpCode(204)
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.end(session);
  }

  @Delete('sign-in/sessions/others')
  @HttpCode(204)
  signOutOthers(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endOthers(session);
  }

  @Get('me')
  readProfile(@CurrentSession() { userId }: Session): Promise<User> {
    return this.accounts.read(userId);
  }

  @Patch('me')
  changeProfile(@CurrentSession() { userId }: Session, @Body() change: ProfileDto): Promise<User> {
    return this.accounts.change(userId, change);
  }
}
