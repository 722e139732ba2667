import { once } from 'node:events';
import { WebSocket } from 'ws';
import { Caller } from './http.js';
import { until } from './until.js';

/** Whether `item` has each field of `wanted`. A regular expression matches a part of the text. */
function matches(item, wanted) {
  return Object.entries(wanted).every(([name, value]) =>
    value instanceof RegExp ? value.test(item[name]) : item[name] === value,
  );
}

/** The live socket of an open app. */
class LiveSocket {
  /** Every message so far, oldest first. */
  messages = [];

  constructor(url) {
    this.socket = new WebSocket(url);
    this.socket.on('message', data => this.messages.push(JSON.parse(data)));
    this.socket.on('error', () => undefined);
    /** Resolves with the close code. */
    this.closed = new Promise(resolve => this.socket.on('close', resolve));
    this.taken = new Set();
  }

  get pushes() {
    return this.messages.filter(({ type }) => type === 'push').map(({ push }) => push);
  }

  send(message) {
    this.socket.send(JSON.stringify(message));
  }

  /** Waits for a message with these fields that no earlier call has returned. */
  expect(wanted) {
    return this.take(() => this.messages, wanted);
  }

  expectPush(wanted = {}) {
    return this.take(() => this.pushes, wanted);
  }

  async take(list, wanted) {
    return until(
      () => {
        const found = list().find(item => !this.taken.has(item) && matches(item, wanted));
        if (found) this.taken.add(found);
        return found;
      },
      () => `${JSON.stringify(wanted)} among ${JSON.stringify(list())}`,
    );
  }

  close() {
    this.socket.terminate();
    return this.closed;
  }
}

/** One signed-in phone of one person. It calls the API: `await anna.get('watches')`. */
export class Phone extends Caller {
  constructor(world, { name, email, token, user, pushToken }) {
    super(() => `${world.url}/api`, { authorization: `Bearer ${token}` });
    Object.assign(this, { world, name, email, token, id: user.id, pushToken });
    this.expectedPushes = new Set();
  }

  /** Opens the app: connects the live socket and waits until it is ready. */
  async openLive() {
    const live = new LiveSocket(`${this.base().replace('http', 'ws')}/live`);
    this.world.onClose(() => live.close());
    await once(live.socket, 'open');
    live.send({ type: 'hello', token: this.token });
    await live.expect({ type: 'ready' });
    return live;
  }

  /** Every push sent to this phone so far that has these fields, oldest first. */
  async pushes(wanted = {}) {
    await this.world.settle();
    const { pushes } = await this.world.outbox();
    return pushes.filter(push => matches(push, { ...wanted, pushToken: this.pushToken }));
  }

  /** Waits for a push with these fields that no earlier call has returned. */
  async expectPush(wanted = {}) {
    let sent = [];
    const push = await until(
      async () => {
        sent = await this.pushes();
        return sent.find(push => !this.expectedPushes.has(push.id) && matches(push, wanted));
      },
      () => `a push to ${this.name} with ${JSON.stringify(wanted)} among ${JSON.stringify(sent)}`,
    );
    this.expectedPushes.add(push.id);
    return push;
  }
}
