import { HOUR } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Database } from '../../1-base/database/database.js';
import { Sessions } from '../sign-in/sessions.service.js';

@Injectable()
export class IdleSessions {
  constructor(
    private readonly database: Database,
    private readonly sessions: Sessions,
  ) {}

  /** A session with a phone never expires: that phone may wait a year for its first alert. */
  @Interval(HOUR)
  endAbandoned(): Promise<void> {
    const withPhone = this.database.sql.selectFrom('devices').select('sessionId');
    return this.sessions.endIdle({ except: withPhone.$asScalar() });
  }
}
