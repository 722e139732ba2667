import { StreamableFile } from '@nestjs/common';

/** The bytes of a JSON array. `items` exists only for the compiler. */
export class JsonList<Item> extends StreamableFile {
  declare readonly items: Item[];
}

/**
 * One JSON array of all the parts. Each is turned into bytes as it comes, so that a long list never
 * fills the heap, and an alarm never waits for the whole of it.
 */
export async function jsonList<Item>(parts: AsyncIterable<Item[]>): Promise<JsonList<Item>> {
  const chunks = [Buffer.from('[')];
  for await (const part of parts) {
    if (part.length === 0) continue;
    if (chunks.length > 1) chunks.push(Buffer.from(','));
    chunks.push(Buffer.from(JSON.stringify(part)).subarray(1, -1));
  }
  chunks.push(Buffer.from(']'));
  return new JsonList(Buffer.concat(chunks), { type: 'application/json; charset=utf-8' });
}
