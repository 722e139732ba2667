import type { Notes } from '@family-sos/backend';
import { Mutex } from 'async-mutex';
import type { WatchMemory } from './pretend-watch/memory.js';
import type { SampleFamily } from './sample-record.js';

interface Pages {
  'clock-offset': number;
  'pretend-watches': WatchMemory[];
  'sample-family': SampleFamily;
}

/** What the stand-in keeps in the backend's database, to carry on after a restart. */
export class Notebook {
  private readonly writing = new Mutex();

  constructor(private readonly notes: Notes) {}

  async read<Key extends keyof Pages>(key: Key): Promise<Pages[Key] | undefined> {
    const text = await this.notes.read(`stand-in:${key}`);
    return text ? (JSON.parse(text) as Pages[Key]) : undefined;
  }

  /** Writes land in the order in which they were asked for. */
  async write<Key extends keyof Pages>(key: Key, value: Pages[Key]): Promise<void> {
    const text = JSON.stringify(value);
    await this.writing.runExclusive(() => this.notes.write(`stand-in:${key}`, text));
  }
}
