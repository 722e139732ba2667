import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startChild } from './child.js';
import { programIn } from './stand-in-process.js';

const BUILT = programIn(fileURLToPath(new URL('../..', import.meta.url)));

/**
 * `family-sos` as an operator runs it, from the last build. It sees PATH and the given settings,
 * and nothing else of the environment. This file does not know the test runner.
 */
export class Program {
  constructor(settings, { command = BUILT, cwd } = {}) {
    Object.assign(this, { settings, command, cwd });
  }

  /** The same program with some settings changed. Undefined unsets one. */
  with(changes) {
    return new Program({ ...this.settings, ...changes }, this);
  }

  start(...args) {
    const env = { PATH: process.env.PATH, PORT: 0, WATCH_PORT: 0, ...this.settings };
    return startChild([...this.command, ...args], { env, cwd: this.cwd });
  }

  /** Resolves with `{code, stdout, stderr, output}`. */
  run(...args) {
    return this.start(...args).ended;
  }

  /** Resolves with `{url, watchPort, pid, output, stop, kill, ended}` once it is serving. */
  async serve(...args) {
    const child = this.start('serve', ...args);
    const [line] = await child.printed(/^.*"msg":"Serving".*\n/m);
    const { url, watchPort } = JSON.parse(line);
    return { ...child, url, watchPort };
  }

  /** Returns `{imei, pairingCode}`. A server must have made the database. */
  async registerWatch(imei = `99${String(Math.random()).slice(2, 15).padEnd(13, '0')}`) {
    const folder = await mkdtemp(join(tmpdir(), 'family-sos-'));
    const label = join(folder, 'label.png');
    const { code, output } = await this.run('watch', 'register', imei, '--label', label);
    await rm(folder, { recursive: true });
    if (code !== 0) throw new Error(output);
    return { imei, pairingCode: /Pairing code +(\S+)/.exec(output)[1] };
  }
}
