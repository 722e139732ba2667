import { readWebUrl } from './server-url.js';

/** The address of `path` under a server's base address, whose query is kept. */
export function endpointOf(base: string, path: string, example: string): URL {
  const url = readWebUrl(base, example);
  url.pathname = url.pathname.replace(/\/*$/, `/${path}`);
  return url;
}

/** Posts `body` if there is one. It follows no redirect, since the request holds a location. */
export async function askForJson(url: URL, signal: AbortSignal, body?: object) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'user-agent': 'family-sos', ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    redirect: 'error',
    signal,
  });
  const answer: unknown = await response.json().catch(() => null);
  if (typeof answer !== 'object' || answer === null) {
    throw new Error(`The server answered ${response.status} with no JSON object`);
  }
  return { status: response.status, answer };
}
