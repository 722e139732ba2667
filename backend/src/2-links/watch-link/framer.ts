/** What a reply repeats of the frame that it answers. */
export interface Address {
  prefix: string;
  id: string;
  index: string | null;
}

export interface Frame extends Address {
  /** One character per byte. */
  content: string;
}

interface OpenFrame {
  address: Address;
  declaredLength: number;
  /** The content that has been searched already. It is only appended to until the frame ends. */
  searched: string;
}

const HEADER = /\[([^[\]*]{2})\*(\d{1,20})\*(?:([\da-f]{4})\*)?([\da-f]{4})\*/gi;
const COULD_BE_LENGTH = /^[\da-f]{0,4}$/i;
/** Longer than any header, so that one which is cut by the end of a read is found by the next. */
const OVERLAP = 40;
const MAX_BYTES_WITHOUT_FRAME = 65 * 1024;

export function writeFrame({ prefix, id, index }: Address, content: string): string {
  const length = content.length.toString(16).padStart(4, '0');
  return `[${prefix}*${id}*${index === null ? '' : `${index}*`}${length}*${content}]`;
}

/** Where the next header with this id starts, or -1. */
function findHeader(text: string, from: number, id: string): number {
  const mark = `*${id}*`;
  for (let at = text.indexOf(mark, from + 3); at >= 0; at = text.indexOf(mark, at + 1)) {
    if (text[at - 3] === '[') return at - 3;
  }
  return -1;
}

function beforeLastBracket(text: string): string {
  const end = text.lastIndexOf(']');
  return end < 0 ? text : text.slice(0, end);
}

/**
 * Cuts a latin1 stream into frames, in time linear in its length. Watches declare wrong lengths
 * and leave brackets unescaped, so a frame ends at its declared length only if a `]` is there.
 * Otherwise the next header ends it, or a pause, or the end of the stream.
 */
export class Framer {
  private open: OpenFrame | null = null;
  private carried = '';
  private bytesWithoutFrame = 0;

  get overflowed(): boolean {
    return this.bytesWithoutFrame > MAX_BYTES_WITHOUT_FRAME;
  }

  get holdsFrame(): boolean {
    return this.open !== null;
  }

  push(chunk: string): Frame[] {
    const text = this.carried + chunk;
    const frames: Frame[] = [];
    let at = 0;
    this.bytesWithoutFrame += chunk.length;

    for (;;) {
      if (!this.open) {
        HEADER.lastIndex = at;
        const header = HEADER.exec(text);
        if (!header) break;
        const [, prefix = '', id = '', index = null, length = ''] = header;
        const start = HEADER.lastIndex;
        // What looks like the length may yet turn out to be an index.
        if (index === null && COULD_BE_LENGTH.test(text.slice(start, start + 5))) break;
        const address = { prefix, id, index };
        this.open = { address, declaredLength: parseInt(length, 16), searched: '' };
        at = start;
      }

      const { address, declaredLength, searched } = this.open;
      const end = at + declaredLength - searched.length;
      const endsAsDeclared = end >= at && text[end] === ']';
      const next = findHeader(endsAsDeclared ? text.slice(0, end) : text, at, address.id);
      if (next >= 0) {
        frames.push({ content: beforeLastBracket(searched + text.slice(at, next)), ...address });
        at = next;
      } else if (endsAsDeclared) {
        frames.push({ content: searched + text.slice(at, end), ...address });
        at = end + 1;
      } else {
        break;
      }
      this.open = null;
      this.bytesWithoutFrame = text.length - at;
    }

    const keepFrom = Math.max(at, text.length - OVERLAP);
    if (this.open) this.open.searched += text.slice(at, keepFrom);
    this.carried = text.slice(keepFrom);
    return frames;
  }

  /** The stream has paused: a frame that holds a `]` ends there. */
  pause(): Frame[] {
    return this.cut(false);
  }

  /** The stream has ended: what is held is a frame, with or without its `]`. */
  end(): Frame[] {
    return this.overflowed ? [] : this.cut(true);
  }

  private cut(evenWithoutBracket: boolean): Frame[] {
    if (!this.open) return [];
    const held = this.open.searched + this.carried;
    const content = beforeLastBracket(held);
    if (content.length === held.length && !evenWithoutBracket) return [];

    const frame = { content, ...this.open.address };
    this.open = null;
    this.carried = '';
    this.bytesWithoutFrame = 0;
    return [frame, ...this.push(held.slice(content.length + 1))];
  }
}
