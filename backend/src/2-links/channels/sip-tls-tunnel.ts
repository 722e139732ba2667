import { fork, type ForkOptions } from 'node:child_process';

export interface TunnelNews {
  route?: string;
  /** Why the latest connection to the trunk could not be made, if it could not. */
  failure?: string;
}

/**
 * baresip 1.0 accepts any certificate, even when it is given `sip_cafile`. So it speaks TCP to this
 * tunnel on loopback, and Node makes and verifies the TLS connection. The tunnel holds no password,
 * so it lets nobody do more than they could by connecting to the trunk themselves. It is a process
 * of its own, so that the hang-ups still get out when the server is killed.
 */
export class SipTlsTunnel {
  failure: string | undefined;
  private opened: Promise<string> | undefined;

  constructor(
    private readonly host: string,
    private readonly port: string,
  ) {}

  /** The SIP address that baresip must send everything through. It starts the tunnel if need be. */
  route(): Promise<string> {
    return (this.opened ??= new Promise((resolve, reject) => {
      const main = new URL('./sip-tls-tunnel-main.js', import.meta.url);
      const options = { detached: true, stdio: 'ignore', execArgv: [] } satisfies ForkOptions;
      const stopped = () => {
        this.opened = undefined;
        reject(new Error('The TLS tunnel to the SIP trunk did not start'));
      };
      fork(main, [this.host, this.port], options)
        .on('error', stopped)
        .on('exit', stopped)
        .on('message', ({ route, failure }: TunnelNews) => {
          this.failure = failure;
          if (route) resolve(route);
        });
    }));
  }
}
