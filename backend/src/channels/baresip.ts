import { BaresipProcess, type BaresipMessage } from './baresip-process.js';
import type { VoiceChannel } from './channels.js';
import { isLoopback } from './server-url.js';

export { checkVoicePrograms } from './baresip-process.js';

const ACCOUNT = /^sip:[\w.+~-]+@(?<trunk>(?<host>[\w.-]+)(:\d+)?(;transport=(udp|tcp))?)$/;
/** SIP's ways to say that the trunk works, and the person is busy, away or has declined. */
const NOT_PICKED_UP = ['480', '486', '487', '600', '603'];
const TIMED_OUT = '408';
const FAREWELL = 'Thank you. You have confirmed.';

type Outcome = Awaited<ReturnType<VoiceChannel['call']>>;

export interface BaresipOptions {
  /** `sip:CALLER@HOST`, with an optional `:PORT` and `;transport=tcp`. */
  account: string;
  user?: string;
  password?: string;
  /** The name or address of the interface that reaches the trunk. The default route's otherwise. */
  networkInterface?: string;
}

/** Follows one call from the dial to the hang-up. It settles as soon as the outcome is known. */
function converse(
  phone: BaresipProcess,
  uri: string,
  ringMs: number,
  signal: AbortSignal,
): Promise<Outcome> {
  return new Promise((resolve, reject) => {
    let stage: 'dialling' | 'ringing' | 'speaking' | 'confirmed' = 'dialling';
    const end = (failure?: unknown): void => {
      clearTimeout(ringing);
      signal.removeEventListener('abort', cancel);
      phone.stop();
      if (failure) reject(failure as Error);
      else resolve('no_answer');
    };
    const cancel = (): void => end(signal.reason);
    const ringing = setTimeout(
      () => end(stage === 'dialling' && new Error('The SIP trunk did not make the phone ring')),
      ringMs,
    );

    const closed = (reason: string): void => {
      // The words after a status are the far end's, and may quote the number.
      const status = /^\d{3}/.exec(reason)?.[0] ?? reason;
      const rangOut = stage === 'ringing' && status === TIMED_OUT;
      const reached = stage === 'speaking' || rangOut || NOT_PICKED_UP.includes(status);
      end(!reached && new Error(`The SIP trunk did not connect the call: ${status}`));
    };

    const hear = ({ type, direction, param = '', ok, token }: BaresipMessage): void => {
      if (ok === false) return end(new Error(`baresip could not carry out "${token}"`));
      if (direction !== 'outgoing') return undefined;
      if (type === 'CALL_CLOSED') return closed(param);
      if ((type === 'CALL_RINGING' || type === 'CALL_PROGRESS') && stage === 'dialling') {
        stage = 'ringing';
      } else if (type === 'CALL_ESTABLISHED') {
        // No sooner: audio already flows during early media, when nobody is listening.
        stage = 'speaking';
        clearTimeout(ringing);
        phone.send('ausrc', 'aufile,message.wav');
      } else if (type === 'CALL_DTMF_START' && param === '1' && stage === 'speaking') {
        stage = 'confirmed';
        resolve('answered');
        // baresip hangs up when a file ends.
        phone.send('ausrc', 'aufile,farewell.wav');
      }
      return undefined;
    };

    phone.listen(hear, () => end(new Error('baresip stopped during the call')));
    if (signal.aborted) return cancel();
    signal.addEventListener('abort', cancel);
    return phone.send('dial', uri);
  });
}

function credential(name: string, value: string | undefined): string {
  if (!value) return '';
  if (/["\\\p{Cc}]/u.test(value)) {
    throw new Error('baresip cannot take a user or password with a double quote or a backslash');
  }
  return `;${name}="${value}"`;
}

export function baresipVoice(options: BaresipOptions): VoiceChannel {
  const { trunk, host } = ACCOUNT.exec(options.account)?.groups ?? {};
  if (!trunk || !host) throw new Error('The account must look like sip:+441632960000@host:5060');
  const setup = {
    account:
      `<${options.account}>;regint=0` +
      credential('auth_user', options.user) +
      credential('auth_pass', options.password),
    networkInterface: options.networkInterface ?? (isLoopback(host) ? '127.0.0.1' : undefined),
    farewell: FAREWELL,
  };
  return {
    async call({ to, speech, ringMs }, signal) {
      if (!/^\+\d+$/.test(to)) throw new Error('The number must be a plus sign and digits');
      const phone = await BaresipProcess.start({ ...setup, speech }, signal);
      return converse(phone, `sip:${to}@${trunk}`, ringMs, signal);
    },
  };
}
