import { startInbox } from './inbox.js';
import { Program } from './program.js';
import { World } from './world.js';

/**
 * A world around `family-sos serve`, with no stand-in: real time, a real SMTP inbox, and the
 * operator's commands in place of the controls. Texts and calls are off unless the settings say
 * otherwise. Its watches are raw, and its pushes are read from `phone.openLive()`.
 */
export class ServedWorld extends World {
  /** `options` are those of `Program`. Call `close()`. */
  static async serve(settings, options) {
    const world = new ServedWorld();
    world.inbox = await startInbox();
    world.onClose(world.inbox.close);
    const email = { SMTP_URL: world.inbox.url, EMAIL_FROM: 'sos@example.com' };
    world.program = new Program({ CHANNELS_OFF: 'text,call', ...email, ...settings }, options);
    world.launch = ({ port, watchPort }) =>
      world.program.with(port ? { PORT: port, WATCH_PORT: watchPort } : {}).serve();
    await world.restart().catch(async error => {
      await world.close();
      throw error;
    });
    return world;
  }

  async now() {
    return Date.now();
  }

  async settle() {}

  async kill() {
    await this.server.kill();
    this.server = null;
  }

  async outbox() {
    return { emails: this.inbox.emails, pushes: [], texts: [], calls: [] };
  }

  registerWatch(imei) {
    return this.program.registerWatch(imei);
  }

  family(options) {
    return super.family({ watch: 'raw', ...options });
  }
}
