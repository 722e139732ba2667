import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/** One phone's way to the server: a TCP relay that can be cut while other phones stay online. */
export class Signal {
  isUp = true;
  sockets = new Set();
  /** While stalled, the steps that pass on the answers being held. */
  held = null;

  static async to(world) {
    const signal = new Signal();
    signal.relay = createServer({ noDelay: true }, socket => signal.carry(socket, world.url));
    await once(signal.relay.listen(0, '127.0.0.1'), 'listening');
    return signal;
  }

  get address() {
    return `http://127.0.0.1:${this.relay.address().port}`;
  }

  carry(socket, serverUrl) {
    if (!this.isUp) return socket.resetAndDestroy();
    const { hostname, port } = new URL(serverUrl);
    this.sockets.add(socket);
    const server = connect({ host: hostname, port, noDelay: true });
    pipeline(socket, server, this.answersTo(socket), socket, () => this.sockets.delete(socket));
  }

  answersTo(socket) {
    return new Transform({
      transform: (chunk, _, passOn) => {
        const bodyStart = chunk.indexOf('\r\n\r\n') + 4;
        if (this.cut?.pattern.test(chunk.toString('latin1', 0, bodyStart))) {
          this.cut.count++;
          socket.end(chunk.subarray(0, bodyStart + this.cut.bodyBytes));
        } else if (this.held) this.held.push(() => passOn(null, chunk));
        else passOn(null, chunk);
      },
    });
  }

  /** Keeps connections open and lets nothing back to the phone, until `flow`. */
  stall() {
    this.held ??= [];
  }

  flow() {
    const held = this.held ?? [];
    this.held = null;
    held.forEach(passOn => passOn());
  }

  /** Ends each answer whose headers match after this much of its body, until `cut` is cleared. */
  cutAnswers(pattern, bodyBytes) {
    this.cut = { pattern, bodyBytes, count: 0 };
  }

  set(isUp) {
    this.isUp = isUp;
    if (!isUp) this.sockets.forEach(socket => socket.destroy());
  }

  close() {
    this.set(false);
    return new Promise(resolve => this.relay.close(resolve));
  }
}
