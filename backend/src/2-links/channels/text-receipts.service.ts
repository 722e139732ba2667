import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../1-base/database/database.js';
import type { TextState } from './text-progress.js';

type Follower = (key: string, state: TextState) => Promise<unknown>;

/**
 * Takes each delivery receipt to the feature that sent the text. A text's id is its sender's key,
 * signed with a secret that stays in the database, so knowing the key is not enough to forge one.
 */
@Injectable()
export class TextReceipts implements OnModuleInit {
  private readonly followers = new Map<string, Follower>();
  private secret = randomBytes(32).toString('base64url');

  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    this.secret = await this.database.storedValues.settle('text-receipts-secret', this.secret);
  }

  /** Hears of one kind of text. Returns the function that makes a `Text.id` from a key. */
  follow(kind: string, follower: Follower): (key: string) => string {
    this.followers.set(kind, follower);
    return key => this.sign(kind, key);
  }

  /** False if the id is not one of ours. With no `state`, the receipt says nothing new. */
  async receive(id: string, state: TextState | undefined): Promise<boolean> {
    const [kind = '', encodedKey = ''] = id.split('.');
    const key = Buffer.from(encodedKey, 'base64url').toString();
    const [given, genuine] = [Buffer.from(id), Buffer.from(this.sign(kind, key))];
    if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) return false;
    if (state) await this.followers.get(kind)?.(key, state);
    return true;
  }

  private sign(kind: string, key: string): string {
    const subject = `${kind}.${Buffer.from(key).toString('base64url')}`;
    return `${subject}.${createHmac('sha256', this.secret).update(subject).digest('base64url')}`;
  }
}
