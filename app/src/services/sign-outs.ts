import { SECOND } from '@family-sos/contract';
import { Observable } from '../utils/observable';
import { isTemporaryFailure, Server } from './server';
import { settings } from './storage';
import { toast } from './toast';

const RETRY_MS = 5 * SECOND;

type EndedSession = Pick<Server, 'address' | 'token'>;

/** Whether the server no longer knows the session. */
function tellServer({ address, token }: EndedSession): Promise<boolean> {
  return new Server(address, token).request('DELETE sign-in/sessions/current').then(
    () => true,
    error => !isTemporaryFailure(error),
  );
}

/**
 * Sessions that have ended on this phone, and that their server has yet to hear of. Their tokens
 * stay in the keychain, for this alone, until it has.
 */
export class SignOuts {
  readonly unfinished = new Observable<EndedSession[]>([]);
  private restored = Promise.resolve();

  /** Tells the server now if it can be reached, and otherwise later. */
  async add({ address, token, reachable }: Server): Promise<void> {
    const ended = { address, token };
    if (reachable.get() && (await tellServer(ended))) return;
    await this.restored;
    await this.save([...this.unfinished.get(), ended]);
  }

  /** Tries them all, those of earlier launches too, until the returned function is called. */
  keepTrying(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    let trying = false;
    const tryAll = async () => {
      if (trying) return;
      trying = true;
      clearTimeout(timer);
      for (const ended of this.unfinished.get()) {
        if (!(await tellServer(ended)) || stopped) continue;
        await this.save(this.unfinished.get().filter(other => other !== ended));
        toast('Your sign-out has now reached the server.');
      }
      trying = false;
      if (!stopped && this.unfinished.get().length > 0) timer = setTimeout(tryAll, RETRY_MS);
    };
    const unsubscribe = this.unfinished.subscribe(() => void tryAll());
    this.restored = settings
      .read('unfinished-sign-outs')
      .then(saved => this.unfinished.set(JSON.parse(saved ?? '[]')))
      .catch(() => {});
    return () => {
      stopped = true;
      unsubscribe();
      clearTimeout(timer);
    };
  }

  /** If the keychain fails, they are still tried for as long as the app runs. */
  private async save(sessions: EndedSession[]): Promise<void> {
    this.unfinished.set(sessions);
    const key = 'unfinished-sign-outs';
    const saving =
      sessions.length > 0 ? settings.write(key, JSON.stringify(sessions)) : settings.erase(key);
    await saving.catch(() => {});
  }
}
