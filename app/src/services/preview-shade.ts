import { SECOND, type Push } from '@family-sos/contract';
import { Observable } from '../utils/observable';

const ORDINARY_SHOWN_MS = 6 * SECOND;

/** What the browser preview has in place of a phone's notification shade. */
export const previewShade = {
  pushes: new Observable<Push[]>([]),
  tapped: new Observable<Push | null>(null),

  /** A push replaces older news of the same thing. An emergency stays until it is dealt with. */
  add(push: Push): void {
    this.remove(old => old.watchId === push.watchId && old.alertId === push.alertId);
    this.pushes.set([push, ...this.pushes.get()]);
    if (push.priority === 'high') return;
    setTimeout(() => this.remove(old => old === push), ORDINARY_SHOWN_MS);
  },

  remove(matches: (push: Push) => boolean): void {
    this.pushes.set(this.pushes.get().filter(push => !matches(push)));
  },
};
