import { SECOND } from '@family-sos/contract';
import { readBaresipLine } from './baresip-events.js';
import type { BaresipProcess } from './baresip-process.js';
import type { SipTrunk } from './sip-trunk.js';

const ANSWER_LIMIT_MS = 8 * SECOND;

/**
 * One baresip that keeps the account registered for all calls. If each call registered, the first
 * to end would unregister the others on many trunks, and some allow only one registration.
 */
export class SipRegistration {
  private current: Promise<void> | undefined;
  private phone: BaresipProcess | undefined;

  constructor(private readonly trunk: SipTrunk) {}

  /** Resolves while the account is registered. After a failure, the next use registers afresh. */
  ensure(): Promise<void> {
    return (this.current ??= this.register());
  }

  close(): void {
    this.phone?.fail(new Error('The registration was closed'));
  }

  private async register(): Promise<void> {
    const phone = await this.trunk.startBaresip({ registers: true }).catch((error: unknown) => {
      this.current = undefined;
      throw error;
    });
    this.phone = phone;
    const refused = (why: string) =>
      phone.fail(new Error(`The SIP trunk did not register us: ${why}`));
    return new Promise((resolve, reject) => {
      const limit = setTimeout(() => refused('no answer'), ANSWER_LIMIT_MS);
      phone.on('end', error => {
        clearTimeout(limit);
        this.current = undefined;
        reject(error);
      });
      phone.on('line', line => {
        const event = readBaresipLine(line);
        if (event?.type === 'not_registered') refused(event.status);
        if (event?.type !== 'registered') return;
        clearTimeout(limit);
        resolve();
      });
    });
  }
}
