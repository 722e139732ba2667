import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { startChild } from '../../support/child.js';

/** Runs a program until the test ends. Kannel's are in sbin, which a user's PATH may lack. */
export function runForTest(command, cwd) {
  const child = startChild(command, { cwd, env: { PATH: `${process.env.PATH}:/usr/sbin` } });
  onTestFinished(() => child.kill());
  return child;
}

/** Listens on loopback until the test ends, and returns the port. */
export async function listenForTest(server, port = 0) {
  const sockets = new Set();
  server.on('connection', socket => sockets.add(socket.on('error', () => undefined)));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return server.address().port;
}

/** The port of a server that takes each connection and never says a word. */
export const hangingPort = () => listenForTest(createServer());

/** The port of a server that drops each connection. A closed port could go to another test. */
export const deadPort = () => listenForTest(createServer(socket => socket.resetAndDestroy()));

/** A UDP port that swallows what it gets, and keeps it in `heard`. `sendBack` goes to the sender. */
export async function silentUdp() {
  const heard = [];
  let sender;
  const socket = createSocket('udp4').on('message', (packet, from) => {
    heard.push(String(packet));
    sender = from;
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  onTestFinished(() => socket.close());
  return {
    port: socket.address().port,
    heard,
    sendBack: text => socket.send(text, sender.port, sender.address),
  };
}
