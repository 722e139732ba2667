import { randomUUID } from 'node:crypto';
import { readPhoneNumber } from '@family-sos/backend';
import { MINUTE, readEmail, SECOND, type InputRule } from '@family-sos/contract';
import { explain, UsageError } from '../failure.js';
import { DATABASE, TEXT, type ChannelName } from '../settings/catalogue.js';
import { kannelOptions, mailFrom, smsFrom, voiceFrom } from '../settings/outsiders.js';
import type { Settings } from '../settings/settings.js';
import { say, stopSignal } from '../terminal.js';
import { operate } from './operate.js';
import { testText } from './test-text.js';

const NOTICE = 'This is a test from Family SOS Alert. There is no emergency.';

/** Node 20 would collect an `AbortSignal.timeout` that only `any` refers to, before it fires. */
function within(ms: number): AbortSignal {
  const limit = new AbortController();
  setTimeout(() => limit.abort(new DOMException('No answer in time', 'TimeoutError')), ms);
  return AbortSignal.any([stopSignal(), limit.signal]);
}

function recipient(rule: InputRule, typed: string): string {
  const reading = rule(typed);
  if (reading.problem !== undefined) throw new UsageError(reading.problem);
  return reading.value;
}

/** Each sends through the adapter that the server uses, and throws unless that went well. */
const TESTS: Record<ChannelName, (settings: Settings, typed: string) => Promise<void>> = {
  async email(settings, typed) {
    const to = recipient(readEmail, typed);
    const { mail } = settings.confirm({ mail: await mailFrom(settings) });
    await mail.send({ to, subject: 'A test from Family SOS Alert', text: NOTICE });
    say(`The mail server accepted an email for ${to}. Check that it arrives.`);
  },

  async text(settings, typed) {
    const to = recipient(readPhoneNumber, typed);
    settings.confirm({ sms: await smsFrom(settings) });
    await testText(kannelOptions(settings.require(TEXT)), { to, notice: NOTICE }, within);
  },

  async call(settings, typed) {
    const to = recipient(readPhoneNumber, typed);
    const { voice } = settings.confirm({ voice: await voiceFrom(settings) });
    say(`Calling ${to}. Answer, listen and press 1.`);
    const call = {
      id: randomUUID(),
      to,
      speech: `${NOTICE} Press 1.`,
      ringMs: 30 * SECOND,
      onPressOne: async () => 'Thank you. The test has passed.',
    };
    if ((await voice.call(call, within(3 * MINUTE))) !== 'answered') {
      throw new Error('The call ended, and nobody pressed 1.');
    }
    say('The call was answered, and 1 was pressed.');
  },
};

const KINDS = { email: 'mail', text: 'sms', call: 'voice' } as const;

export async function testChannel(settings: Settings, name: ChannelName, typed: string) {
  await TESTS[name](settings, typed);
  if (!settings.hasAnyOf(DATABASE)) return;
  await operate(settings, operator => operator.notePassedTest(KINDS[name])).catch(
    (error: unknown) => say(`The server was not told that this works: ${explain(error)}`),
  );
}
