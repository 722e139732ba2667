import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import anyAscii from 'any-ascii';

/**
 * Prepares and runs one baresip, then waits for its standard input to close. The system closes it
 * even when the server is killed, so the call is always hung up and the folder always removed.
 * Values arrive in the environment: the shell never parses them, and `ps` does not show them.
 * After a hang-up baresip gets 5 s, since it can cancel a call only once the trunk has replied.
 */
const KEEPER = `
set -e
trap '' PIPE
trap exit HUP INT TERM
trap 'set +e; kill $!; wait; rm -rf "$folder"' EXIT
folder=$(mktemp -d "$TMPDIR/family-sos-call.XXXXXX")
cd "$folder"
printf '%s\\n' "$CONFIG" >config
printf '%s\\n' "$ACCOUNT" >accounts
speak() { espeak-ng -v en -s 150 --stdin --stdout | sox -G -t wav - -r 8000 "$@"; }
printf %s "$SPEECH" | speak message.wav pad 1 1 repeat 1 trim 0 70 pad 0 4
printf %s "$FAREWELL" | speak farewell.wav pad 0.5 0.5 # The hang-up can overtake the audio.
sox -n -r 8000 -c 1 -b 16 silence.wav trim 0 60
timeout --foreground --kill-after 5 150 baresip -f "$folder" -t 140 &
exec >/dev/null
sleep 0.5 # A signal sent while those two are still starting can be lost.
read -r _
`;

/**
 * baresip cannot pick a control port and report it. So we hold a port on 127.0.0.1, which keeps it
 * from anyone else, and baresip takes the same number on this other loopback address.
 */
const CONTROL_HOST = '127.0.0.2';

const CONFIG = `
module_path /usr/lib/baresip/modules
call_max_calls 1
audio_source aufile,silence.wav
audio_player aubridge,nowhere
audio_alert aubridge,alerts
module g711.so
module aufile.so
module aubridge.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
`;

interface BaresipSetup {
  /** The line of baresip's `accounts` file. */
  account: string;
  networkInterface: string | undefined;
  speech: string;
  farewell: string;
}

/** An event, or the response to a command. */
export interface BaresipMessage {
  type?: string;
  direction?: string;
  param?: string;
  ok?: boolean;
  token?: string;
}

/** Rejects, naming what is missing, unless calls can be placed on this machine. */
export async function checkVoicePrograms(): Promise<void> {
  const findMissing = 'for name; do command -v "$name" >/dev/null || echo "$name"; done';
  const names = ['baresip', 'espeak-ng', 'sox'];
  const { stdout } = await promisify(execFile)('/bin/sh', ['-c', findMissing, 'sh', ...names]);
  if (!stdout) return;
  throw new Error(
    `Calls need programs that are not installed: ${stdout.trim().replaceAll('\n', ', ')}. ` +
      'On Debian: apt-get install baresip-core espeak-ng sox',
  );
}

/**
 * The English voice spells other scripts out, or says "Chinese letter". It reads `[[…]]` as
 * phonemes, and control characters as commands.
 */
const asPlainWords = (text: string): string => anyAscii(text).replace(/[\p{Cc}[\]]/gu, ' ');

/** One baresip, for one call. It can play `message.wav` and `farewell.wav`. */
export class BaresipProcess {
  private constructor(
    private readonly control: Socket,
    private readonly release: () => void,
  ) {}

  static async start(setup: BaresipSetup, signal: AbortSignal): Promise<BaresipProcess> {
    const reservation = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
    await once(reservation, 'listening');
    const { port } = reservation.address() as AddressInfo;
    const network = setup.networkInterface ? `net_interface ${setup.networkInterface}` : '';
    const keeper = spawn('/bin/sh', ['-c', KEEPER], {
      // In a group of its own, it outlives a kill of the server's whole group, and cleans up.
      detached: true,
      stdio: ['pipe', 'pipe', 'ignore'],
      env: {
        PATH: process.env.PATH,
        TMPDIR: tmpdir(),
        // Otherwise espeak-ng looks for a sound server, and leaves folders behind as it does.
        PULSE_SERVER: '',
        CONFIG: `${CONFIG}ctrl_tcp_listen ${CONTROL_HOST}:${port}\n${network}`,
        ACCOUNT: setup.account,
        SPEECH: asPlainWords(setup.speech),
        FAREWELL: setup.farewell,
      },
    });
    keeper.once('close', () => reservation.close());
    const release = (): void => void keeper.stdin?.destroy();
    try {
      await once(keeper, 'spawn');
      await new Promise((resolve, reject) => {
        createInterface({ input: keeper.stdout, signal })
          .on('line', line => line.includes('baresip is ready') && resolve(line))
          .on('close', () => reject(new Error('baresip, espeak-ng or sox did not start')));
      });
      const control = connect({ host: CONTROL_HOST, port, noDelay: true });
      // Each error is followed by a close, which ends the call.
      control.on('error', () => undefined);
      await once(control, 'connect');
      return new BaresipProcess(control, release);
    } catch (error) {
      release();
      throw error;
    }
  }

  listen(onMessage: (message: BaresipMessage) => void, onEnd: () => void): void {
    let held = Buffer.alloc(0);
    this.control.on('close', onEnd).on('data', data => {
      held = Buffer.concat([held, data]);
      // Netstrings: the length, a colon, that many bytes of JSON, a comma.
      for (let colon; (colon = held.indexOf(':')) > 0;) {
        const end = colon + 1 + Number(held.toString('latin1', 0, colon));
        if (held.length <= end) return;
        const json = held.toString('utf8', colon + 1, end);
        held = held.subarray(end + 1);
        try {
          onMessage(JSON.parse(json) as BaresipMessage);
        } catch {
          this.control.destroy();
        }
      }
    });
  }

  send(command: string, params?: string): void {
    const json = JSON.stringify({ command, params, token: command });
    if (this.control.writable) this.control.write(`${Buffer.byteLength(json)}:${json},`);
  }

  /** Hangs up and ends the process. It may be called again. */
  stop(): void {
    this.send('hangup');
    this.control.end();
    this.release();
  }
}
