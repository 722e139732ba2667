import type { IncomingMessage } from 'node:http';

/** Null as soon as the body is known to be too long. Express's parser would wait for all of it. */
export async function readRawBody(
  request: IncomingMessage,
  maxBytes: number,
): Promise<Buffer | null> {
  if (Number(request.headers['content-length']) > maxBytes) return null;
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    length += (chunk as Buffer).length;
    if (length > maxBytes) return null;
    chunks.push(chunk as Buffer);
  }
  return Buffer.concat(chunks);
}
