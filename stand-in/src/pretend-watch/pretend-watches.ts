import { Refusal, type Clock } from '@family-sos/backend';
import type { SavedState } from '../saved-state.js';
import { factorySensor } from './fall-sensor.js';
import type { ServerAddress } from './line.js';
import { USUAL_SETTINGS, type WatchChange, type WatchMemory } from './memory.js';
import { PretendWatch } from './pretend-watch.js';

/** Every pretend watch of one stand-in. */
export class PretendWatches {
  private readonly byImei = new Map<string, PretendWatch>();

  constructor(
    private readonly server: ServerAddress,
    private readonly clock: Clock,
    private readonly savedState: SavedState,
    private readonly onError: (error: unknown) => void,
  ) {}

  async restore(): Promise<void> {
    for (const memory of (await this.savedState.read('pretend-watches')) ?? []) {
      this.add({ ...USUAL_SETTINGS, ...memory }).resume();
    }
  }

  all(): PretendWatch[] {
    return [...this.byImei.values()];
  }

  get(imei: string): PretendWatch {
    const watch = this.byImei.get(imei);
    if (!watch) throw new Refusal('not_found', 'No pretend watch has that IMEI. PUT one first.');
    return watch;
  }

  /** Changes the pretend watch with this IMEI, making it first if there is none. */
  async put(imei: string, change: WatchChange): Promise<PretendWatch> {
    const watch =
      this.byImei.get(imei) ??
      this.add({
        ...USUAL_SETTINGS,
        imei,
        fall: factorySensor(6),
        phoneBook: {},
        unansweredAlarms: [],
      });
    await watch.change(change);
    return watch;
  }

  /** Returns whether any of them had something on its way to the server. */
  async catchUp(): Promise<boolean> {
    return (await Promise.all(this.all().map(watch => watch.catchUp()))).includes(true);
  }

  async stop(): Promise<void> {
    await Promise.all(this.all().map(watch => watch.stop()));
  }

  private add(memory: WatchMemory): PretendWatch {
    const save = () => {
      const memories = this.all().map(watch => watch.memory);
      return this.savedState.write('pretend-watches', memories).catch(this.onError);
    };
    const watch = new PretendWatch(memory, { server: this.server, clock: this.clock, save });
    this.byImei.set(memory.imei, watch);
    return watch;
  }
}
