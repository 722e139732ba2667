import { SECOND } from '@family-sos/contract';

/** Some firmware speaks with its own prefix, but takes commands only with this one. */
const OTHER_PREFIX = 'SG';
/** A command that is repeated sooner may only have overtaken its answer. */
const UNANSWERED_AFTER_MS = 20 * SECOND;

interface Try {
  content: string;
  prefix: string;
  sentAt: number;
  /** It has gone out with both prefixes, so an answer may be to either. */
  triedBoth: boolean;
}

/**
 * Finds out, on one connection, which prefix a watch takes commands with. A new command has the
 * prefix that was last answered. The repeats of an unanswered one take turns with both, until an
 * answer comes that only one prefix can have caused.
 */
export class CommandPrefix {
  /** The prefix that was last answered, on this connection or an earlier one. */
  answered: string | null = null;

  private isCertain = false;
  private readonly unansweredByWord = new Map<string, Try>();

  /** The prefix for a command that goes out now, to a watch whose own frames have `own`. */
  choose(own: string, content: string, now: number): string {
    const usual = this.answered ?? own;
    if (this.isCertain) return usual;
    const [word = ''] = content.split(',', 1);
    const last = this.unansweredByWord.get(word);
    const isRepeat = last?.content === content;
    if (isRepeat && now - last.sentAt < UNANSWERED_AFTER_MS) return last.prefix;

    const prefix = isRepeat ? (last.prefix === own ? OTHER_PREFIX : own) : usual;
    const triedBoth = last !== undefined && (last.triedBoth || last.prefix !== prefix);
    this.unansweredByWord.set(word, { content, prefix, sentAt: now, triedBoth });
    return prefix;
  }

  /** For every message from the watch. */
  heard(word: string): void {
    const last = this.unansweredByWord.get(word);
    if (!last || this.isCertain) return;
    this.unansweredByWord.delete(word);
    this.answered = last.prefix;
    this.isCertain = !last.triedBoth;
  }
}
