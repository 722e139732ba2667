import { isIPv4 } from 'node:net';

/** Reads a setting. The error shows `example`, never the value, which may hold a password. */
export function readServerUrl(text: string, protocols: string[], example: string): URL {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url?.hostname && protocols.includes(url.protocol)) return url;
  throw new Error(`The address must look like ${example}`);
}

export function isLoopback(host: string): boolean {
  return isIPv4(host) ? host.startsWith('127.') : ['localhost', '::1'].includes(host.toLowerCase());
}
