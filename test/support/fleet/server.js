import { fork } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { send } from '../http.js';

const MAIN = new URL('server-main.js', import.meta.url);

/** A backend in a child process, from the last build. Each start has new ports. */
export class Server {
  isUp = false;

  /** `onCrash` hears of an end that was not asked for. */
  constructor({ logPath, onCrash, ...settings }) {
    Object.assign(this, { logPath, onCrash, settings, name: settings.name });
  }

  async start() {
    const log = openSync(this.logPath, 'a');
    this.child = fork(MAIN, {
      env: { FLEET_SERVER: JSON.stringify(this.settings) },
      execArgv: [],
      stdio: ['ignore', log, log, 'ipc'],
    });
    closeSync(log);
    this.ended = once(this.child, 'exit').then(() => {
      const error = new Error(`Server ${this.name} ended by itself:\n${this.log().slice(-2000)}`);
      if (this.isUp) this.onCrash(error);
      this.isUp = false;
      return error;
    });
    Object.assign(this, await this.reply(), { isUp: true });
  }

  async kill() {
    this.isUp = false;
    this.child.kill('SIGKILL');
    await this.ended;
  }

  freeze() {
    this.child.kill('SIGSTOP');
  }

  log() {
    return readFileSync(this.logPath, 'utf8');
  }

  /** The status of `GET health`. */
  async health() {
    return (await send('GET', `${this.url}/api/health`)).status;
  }

  /** One at a time. */
  registerWatch() {
    this.child.send('register');
    return this.reply();
  }

  async reply() {
    const message = once(this.child, 'message').then(([content]) => content);
    const first = await Promise.race([message, this.ended]);
    if (first instanceof Error) throw first;
    return first;
  }
}
