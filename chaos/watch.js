import { RawWatch } from '../test/support/watches.js';
import { Violation } from './scene.js';

const REPEAT_MS = 3000;
const PATIENCE_MS = 60_000;

/** A watch that reconnects, and repeats what it says until it is answered. */
export class Watch {
  constructor(scene, imei, dice) {
    Object.assign(this, { scene, imei, dice });
  }

  /** Resolves when the alarm is answered, and no repeat of it is still on its way. */
  async raise(status) {
    const alarm = async line => `AL_LTE,${await line.body({ status })}`;
    this.scene.count('alarms repeated by the watch', await this.insist('AL', alarm, 'alarm'));
    this.scene.count('alarms answered');
    await this.beat();
  }

  beat() {
    return this.insist('LK', () => 'LK,1200,0,84', 'heartbeat');
  }

  close() {
    void this.line?.close();
  }

  /** Returns how many repeats it took. */
  async insist(reply, compose, what) {
    const { scene } = this;
    const giveUpAt = scene.servedMs + PATIENCE_MS;
    for (let repeats = 0; scene.servedMs < giveUpAt; repeats++) {
      if (!this.line || this.line.socket.destroyed) await this.connect();
      if (await this.say(await compose(this.line), reply, what)) return repeats;
      await scene.pause(50);
    }
    throw new Violation('watch not answered', `no reply to the ${what} of ${this.imei}`);
  }

  async connect() {
    this.server = await this.scene.anyServer(this.dice);
    const place = { watchPort: this.server.watchPort, now: () => this.scene.fleet.now() };
    this.line = new RawWatch(place, this.imei);
  }

  say(content, reply, what) {
    const { line, scene, server } = this;
    const heardBefore = line.heard.length;
    return new Promise(resolve => {
      const end = isAnswered => {
        clearTimeout(timer);
        line.socket.off('data', listen).off('close', giveUp);
        if (isAnswered) scene.emit(`${what} answered`, server.name);
        resolve(isAnswered);
      };
      const listen = () => line.heard.includes(reply, heardBefore) && end(true);
      const giveUp = () => end(false);
      const timer = setTimeout(giveUp, REPEAT_MS);
      line.socket.on('data', listen).on('close', giveUp);
      line.send(content);
      scene.emit(`${what} sent`, server.name);
    });
  }
}
