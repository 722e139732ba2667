import { BlockList, isIP } from 'node:net';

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

export function isLoopback(host: string): boolean {
  const family = isIP(host);
  if (!family) return host.toLowerCase() === 'localhost';
  return LOOPBACK.check(host, family === 6 ? 'ipv6' : 'ipv4');
}
