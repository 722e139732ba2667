import { StreamableFile } from '@nestjs/common';

/**
 * One JSON array of all the parts. Each is turned into bytes as it comes, so that a long list never
 * fills the heap, and an alarm never waits for the whole of it.
 */
export async function jsonList(parts: AsyncIterable<object[]>): Promise<StreamableFile> {
  const chunks = [Buffer.from('[')];
  for await (const part of parts) {
    if (part.length === 0) continue;
    if (chunks.length > 1) chunks.push(Buffer.from(','));
    chunks.push(Buffer.from(JSON.stringify(part)).subarray(1, -1));
  }
  chunks.push(Buffer.from(']'));
  return new StreamableFile(Buffer.concat(chunks), { type: 'application/json; charset=utf-8' });
}
