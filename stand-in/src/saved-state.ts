import type { StoredValues } from '@family-sos/backend';
import { Mutex } from 'async-mutex';
import type { WatchMemory } from './pretend-watch/memory.js';
import type { SampleFamily } from './sample-record.js';

interface Saved {
  'clock-offset': number;
  'pretend-watches': WatchMemory[];
  'sample-family': SampleFamily;
}

/** What the stand-in keeps in the backend's database, to carry on after a restart. */
export class SavedState {
  private readonly writing = new Mutex();

  constructor(private readonly storedValues: StoredValues) {}

  async read<Key extends keyof Saved>(key: Key): Promise<Saved[Key] | undefined> {
    const text = await this.storedValues.read(`stand-in:${key}`);
    return text ? (JSON.parse(text) as Saved[Key]) : undefined;
  }

  /** Writes land in the order in which they were asked for. */
  async write<Key extends keyof Saved>(key: Key, value: Saved[Key]): Promise<void> {
    const text = JSON.stringify(value);
    await this.writing.runExclusive(() => this.storedValues.write(`stand-in:${key}`, text));
  }
}
