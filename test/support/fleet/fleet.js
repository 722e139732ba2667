import { join } from 'node:path';
import { World } from '../world.js';
import { fastTime } from './fast-time.js';
import { Outsiders } from './outsiders.js';
import { Server } from './server.js';

/**
 * A world of real server processes on one database, with no stand-in. Its phones use the first
 * server and its watches the last. Watches are raw.
 */
export class Fleet extends World {
  outsiders = new Outsiders();
  crashes = [];

  /** One server for each of `databaseUrls`, with its log in `folder`. Call `start` and `close`. */
  constructor({ databaseUrls, folder, speed = 1 }) {
    super();
    Object.assign(this, { databaseUrls, folder, pace: { epoch: Date.now(), speed } });
    this.allowTextsAndCalls();
  }

  /** Starts all of the servers at once. */
  async start() {
    await this.outsiders.listen();
    this.onClose(() => this.outsiders.close());
    this.servers = this.databaseUrls.map((databaseUrl, index) => {
      const name = 'AB'[index];
      const server = new Server({
        name,
        databaseUrl,
        outsidersUrl: this.outsiders.url,
        pace: this.pace,
        logPath: join(this.folder, `${name}.log`),
        onCrash: error => this.crashes.push(error),
      });
      this.onClose(() => server.kill());
      return server;
    });
    await Promise.all(this.servers.map(server => server.start()));
  }

  async close() {
    await super.close();
    if (this.crashes.length > 0) throw this.crashes[0];
  }

  get url() {
    return this.servers[0].url;
  }

  get watchPort() {
    return this.servers.at(-1).watchPort;
  }

  now() {
    return fastTime(this.pace);
  }

  async settle() {}

  async outbox() {
    return this.outsiders.seen;
  }

  registerWatch() {
    return this.servers[0].registerWatch();
  }

  family(options) {
    return super.family({ watch: 'raw', ...options });
  }
}
