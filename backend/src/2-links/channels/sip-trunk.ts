import { BaresipProcess } from './baresip-process.js';
import { isLoopback } from './server-url.js';
import { SipTlsTunnel } from './sip-tls-tunnel.js';

const ACCOUNT =
  /^sip:[\w.+~-]+@(?<trunk>(?<host>[\w.-]+)(:(?<port>\d+))?(;transport=(?<transport>udp|tcp|tls))?)$/;
const TLS_PORT = '5061';
/** Ringing, the longest message and the closing words fit well within this. */
const CALL_LIFE_SECONDS = 150;
const REGISTRATION_SECONDS = 120;

export interface SipTrunkOptions {
  /** `sip:CALLER@HOST`, with an optional `:PORT`, and `;transport=tcp` or `;transport=tls`. */
  account: string;
  user?: string;
  password?: string;
  /** The name or address of the interface that reaches the trunk. The default route's otherwise. */
  networkInterface?: string;
  /** Whether the audio must be encrypted. With TLS it must, unless this is false. */
  srtp?: boolean;
  /** What a number starts with in place of its plus sign. It may be empty. */
  dialPrefix?: string;
}

function credential(name: string, value: string | undefined): string {
  if (!value) return '';
  if (/["\\\p{Cc}]/u.test(value)) {
    throw new Error('baresip cannot take a user or password with a double quote or a backslash');
  }
  return `;${name}="${value}"`;
}

/** The operator's trunk, and the way to start a baresip that talks to it. */
export class SipTrunk {
  readonly needsSrtp: boolean;
  private readonly address: string;
  private readonly accountLine: string;
  private readonly networkInterface: string | undefined;
  private readonly tunnel: SipTlsTunnel | undefined;
  private readonly dialPrefix: string;

  constructor(options: SipTrunkOptions) {
    const { trunk, host, port, transport } = ACCOUNT.exec(options.account)?.groups ?? {};
    if (!trunk || !host) throw new Error('The account must look like sip:+441632960000@host:5060');
    this.address = trunk;
    this.tunnel = transport === 'tls' ? new SipTlsTunnel(host, port ?? TLS_PORT) : undefined;
    this.needsSrtp = options.srtp ?? transport === 'tls';
    this.dialPrefix = options.dialPrefix ?? '+';
    this.networkInterface =
      options.networkInterface ?? (isLoopback(host) ? '127.0.0.1' : undefined);
    this.accountLine =
      `<${options.account}>${this.needsSrtp ? ';mediaenc=srtp-mand' : ''}` +
      credential('auth_user', options.user) +
      credential('auth_pass', options.password);
  }

  get uri(): string {
    return `sip:${this.address}`;
  }

  uriOf(number: string): string {
    if (!/^\+\d+$/.test(number)) throw new Error('The number must be a plus sign and digits');
    return `sip:${this.dialPrefix}${number.slice(1)}@${this.address}`;
  }

  /** One that `registers` runs until it is stopped. Any other serves one call or one request. */
  async startBaresip({ registers = false } = {}): Promise<BaresipProcess> {
    const route = await this.tunnel?.route();
    return new BaresipProcess({
      account:
        `${this.accountLine};regint=${registers ? REGISTRATION_SECONDS : 0}` +
        (route ? `;outbound="${route}"` : ''),
      networkInterface: this.networkInterface,
      lifeSeconds: registers ? 0 : CALL_LIFE_SECONDS,
    });
  }

  /** All that baresip sees of a refused certificate is the tunnel's 503. */
  blameTls(error: unknown): never {
    const failure = this.tunnel?.failure;
    if (!failure) throw error;
    throw new Error(`There is no verified TLS connection to the SIP trunk: ${failure}`);
  }
}
