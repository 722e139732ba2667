import { once } from 'node:events';
import { BlockList, connect, isIP, type Socket } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** Reads a setting. The error shows `example`, never the value, which may hold a password. */
export function readServerUrl(text: string, protocols: string[], example: string): URL {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url?.hostname && protocols.includes(url.protocol)) return url;
  throw new Error(`The address must look like ${example}`);
}

/** An address for `fetch`, which refuses one with a login and would quote it in its error. */
export function readWebUrl(text: string, example: string): URL {
  const url = readServerUrl(text, ['http:', 'https:'], example);
  if (!url.username && !url.password) return url;
  throw new Error(
    `The address must look like ${example}, with no user or password before the host`,
  );
}

/** A bare connection to a web address. `name` begins the error. */
export async function connectTo(url: URL, name: string, signal: AbortSignal): Promise<Socket> {
  const port = Number(url.port) || (url.protocol === 'https:' ? 443 : 80);
  const socket = connect(port, url.hostname.replace(/[[\]]/g, '')).on('error', () => undefined);
  await once(socket, 'connect', { signal }).catch((error: NodeJS.ErrnoException) => {
    socket.destroy();
    throw new Error(`${name} could not be reached: ${error.code}`);
  });
  return socket.resume();
}

export function isLoopback(host: string): boolean {
  const family = isIP(host);
  if (!family) return host.toLowerCase() === 'localhost';
  return LOOPBACK.check(host, family === 6 ? 'ipv6' : 'ipv4');
}
