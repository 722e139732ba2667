import { WebSocket } from 'ws';
import { send } from '../test/support/http.js';
import { Violation } from './scene.js';

const PATIENCE_MS = 60_000;

/** One way by which pushes reach a phone. */
class Inbox {
  byId = new Map();

  constructor(scene, route) {
    Object.assign(this, { scene, route });
  }

  add(push) {
    this.scene.count(this.byId.has(push.id) ? 'duplicate pushes' : 'pushes');
    this.byId.set(push.id, push);
  }

  about(alertId) {
    return [...this.byId.values()].filter(push => push.alertId === alertId);
  }
}

/** A member's phone. It tries each request until a server answers it, as its owner would. */
export class Phone {
  constructor(scene, { id, name, token, pushToken, phone: number }, dice) {
    Object.assign(this, { scene, id, name, token, pushToken, number, dice });
    this.relayed = new Inbox(scene, 'the push relay');
    this.inboxes = [this.relayed];
  }

  /** Resolves with the first answer that is not the server's failure. `moment` is emitted. */
  request(method, path, moment) {
    const { scene } = this;
    const headers = { authorization: `Bearer ${this.token}` };
    const failures = [];
    const attempt = async () => {
      const server = await scene.anyServer(this.dice);
      const signal = AbortSignal.timeout(15_000);
      const answering = send(method, `${server.url}/api/${path}`, { headers, signal });
      if (moment) scene.emit(`${moment} sent`, server.name);
      const answer = await answering.catch(error => void failures.push(error.code));
      if (!answer) return undefined;
      if (answer.status >= 500) {
        failures.push(answer.status);
        return scene.count('requests answered with 5xx');
      }
      if (moment) scene.emit(`${moment} answered`, server.name);
      if (answer.status < 300) return answer.body;
      throw new Violation('request refused', `${method} ${path}: ${JSON.stringify(answer.body)}`);
    };
    const unanswered = () =>
      new Violation('request not answered', `${method} ${path}: ${failures.slice(-10)}`);
    return scene.within(PATIENCE_MS, attempt, unanswered);
  }

  /** Keeps the live socket open until the run is over. */
  async keepAppOpen() {
    const inbox = new Inbox(this.scene, 'the live socket');
    this.inboxes.push(inbox);
    for (;;) {
      const { url } = await this.scene.anyServer(this.dice);
      const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
      const say = message => socket.send(JSON.stringify(message));
      socket.on('open', () => say({ type: 'hello', token: this.token }));
      socket.on('message', data => {
        const { type, push } = JSON.parse(data);
        if (type !== 'push') return;
        inbox.add(push);
        say({ type: 'received', pushId: push.id });
      });
      await new Promise(resolve => socket.on('error', () => undefined).on('close', resolve));
      await this.scene.pause(this.dice.between(100, 1000));
    }
  }
}
