import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * The far ends of a fleet's channels. They outlive every server, so they see what really got out.
 * Each message is listed in `seen` and emitted under its kind.
 */
export class Outsiders extends EventEmitter {
  seen = { emails: [], pushes: [], texts: [], calls: [] };
  /** While true, a push is neither taken nor refused. */
  holdsPushes = false;
  heldPushes = [];

  async listen() {
    this.server = createServer((request, response) => {
      json(request).then(
        message => this.receive(request.url.slice(1), message, response),
        () => response.destroy(),
      );
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  close() {
    this.server.close();
    this.server.closeAllConnections();
  }

  receive(kind, message, response) {
    if (kind === 'closing-words') return this.hearClosingWords(message, response);
    if (kind === 'pushes' && this.holdsPushes) return void this.heldPushes.push(message);
    if (kind === 'calls') this.ring(message, response);
    else response.end('sent');
    this.seen[kind].push(message);
    this.emit(kind, message);
  }

  /** A call lasts as long as its request: a server hangs up by dropping it, or by dying. */
  ring(call, response) {
    const number = this.seen.calls.length;
    const end = state => {
      if (call.state !== 'ringing') return;
      Object.assign(call, { state, endedAt: performance.now() });
      response.end(`${state} ${number}`);
    };
    Object.assign(call, { state: 'ringing', end });
    if (response.socket.destroyed) end('cancelled');
    response.on('close', () => end('cancelled'));
  }

  /** After `end('answered')`, a server that lives long enough says these. */
  hearClosingWords({ number, words }, response) {
    this.seen.calls[number].closingWords = words;
    response.end();
  }
}
