import { CODE_LIFE_MINUTES, MINUTE } from '@family-sos/contract';
import { settings } from './storage';

interface AwaitedCode {
  email: string;
  until: number;
}

// The system may close the app while its user is in their inbox. Failing to remember costs them
// only a second email, so it is never an error.

export async function rememberAwaitedCode(email: string): Promise<void> {
  const awaited: AwaitedCode = { email, until: Date.now() + CODE_LIFE_MINUTES * MINUTE };
  await settings.write('awaited-code', JSON.stringify(awaited)).catch(() => {});
}

export async function forgetAwaitedCode(): Promise<void> {
  await settings.erase('awaited-code').catch(() => {});
}

/** The address that was sent a sign-in code which may still work. */
export async function emailAwaitingCode(): Promise<string | undefined> {
  const saved = await settings.read('awaited-code').catch(() => null);
  const awaited: AwaitedCode | null = JSON.parse(saved ?? 'null');
  return awaited && awaited.until > Date.now() ? awaited.email : undefined;
}
