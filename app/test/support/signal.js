import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** One phone's way to the server: a TCP relay that can be cut while other phones stay online. */
export class Signal {
  isUp = true;
  sockets = new Set();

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
    pipeline(socket, connect({ host: hostname, port, noDelay: true }), socket, () =>
      this.sockets.delete(socket),
    );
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
