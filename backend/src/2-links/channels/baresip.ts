import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { followCall } from './baresip-call.js';
import { readBaresipLine } from './baresip-events.js';
import type { BaresipProcess } from './baresip-process.js';
import type { Call, CallOutcome, VoiceChannel } from './channels.js';
import { SipRegistration } from './sip-registration.js';
import { SipTrunk, type SipTrunkOptions } from './sip-trunk.js';

export { checkVoicePrograms } from './baresip-process.js';

/** A call waits this long for a registration, and is then tried without one. */
const REGISTRATION_WAIT_MS = 2 * SECOND;
/** Trunks refuse OPTIONS in many ways, and each shows that they are there, except "unavailable". */
const TRUNK_IS_THERE = /^(?!503)\d{3}$/;

export interface BaresipOptions extends SipTrunkOptions {
  /** Whether the trunk takes calls only from an account that is registered. */
  register?: boolean;
  /** The number that people see, if the account's caller is not that number with its plus. */
  callerNumber?: string;
}

function askOptions(phone: BaresipProcess, uri: string, signal: AbortSignal): Promise<void> {
  const giveUp = () => phone.fail(new Error('The SIP trunk did not answer'));
  return new Promise<void>((resolve, reject) => {
    phone.on('end', reject).on('line', line => {
      const event = readBaresipLine(line);
      if (event?.type === 'ready') phone.command('options', uri);
      if (event?.type !== 'options_answered') return;
      if (TRUNK_IS_THERE.test(event.status)) resolve();
      else reject(new Error(`The SIP trunk is not available: ${event.status}`));
    });
    if (signal.aborted) giveUp();
    else signal.addEventListener('abort', giveUp);
  }).finally(() => {
    signal.removeEventListener('abort', giveUp);
    phone.stop();
  });
}

/** A registration lasts from the first call or probe until `close`, or until this process ends. */
export function baresipVoice(options: BaresipOptions): VoiceChannel & { close(): void } {
  const trunk = new SipTrunk(options);
  const registration = options.register ? new SipRegistration(trunk) : undefined;

  async function call(wanted: Call, signal: AbortSignal): Promise<CallOutcome> {
    const dialling = { uri: trunk.uriOf(wanted.to), needsSrtp: trunk.needsSrtp };
    if (registration) {
      const waited = sleep(REGISTRATION_WAIT_MS, null, { ref: false });
      await Promise.race([registration.ensure().catch(() => undefined), waited]);
    }
    signal.throwIfAborted();
    return followCall(await trunk.startBaresip(), wanted, dialling, signal);
  }

  async function probe(signal: AbortSignal): Promise<void> {
    await registration?.ensure();
    await askOptions(await trunk.startBaresip(), trunk.uri, signal);
  }

  const blameTls = (error: unknown) => trunk.blameTls(error);
  return {
    callerNumber: options.callerNumber ?? /^sip:(\+\d+)@/.exec(options.account)?.[1],
    call: (wanted, signal) => call(wanted, signal).catch(blameTls),
    probe: signal => probe(signal).catch(blameTls),
    close: () => registration?.close(),
  };
}
