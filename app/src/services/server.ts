import {
  SECOND,
  SERVER_TIME_HEADER,
  splitRoute,
  type AnswerOf,
  type ErrorBody,
  type ErrorCode,
  type Method,
  type RouteName,
} from '@family-sos/contract';
import { Observable } from '../utils/observable';
import { addressOf, type AnyInput, type InputArguments } from './route-input';

const TIMEOUT_MS = 15 * SECOND;
const JPEG = 'image/jpeg';
const JPEG_END = [0xff, 0xd9];

/** A request that was refused or never answered. Its message is fit to show. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable' | 'timed_out',
    message: string,
    readonly field?: string,
    /** It was a command, and the server may have carried it out. */
    readonly outcomeUnknown = false,
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, code: RequestError['code']): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Whether a command may have been carried out although it ended in this error. */
export function outcomeIsUnknown(error: unknown): boolean {
  return error instanceof RequestError && error.outcomeUnknown;
}

/** Whether the same request may well work later, which a refusal will not. */
export function isTemporaryFailure(error: unknown): boolean {
  const codes = ['unreachable', 'timed_out', 'server_error', 'unavailable'] as const;
  return codes.some(code => failedWith(error, code));
}

/** The ways to end with neither a result nor a refusal. A proxy's 502 or 504 is a `server_error`. */
const NO_VERDICT = {
  unreachable: { cause: 'The server cannot be reached', advice: 'Check your connection.' },
  timed_out: { cause: 'The server took too long to answer', advice: 'Try again.' },
  server_error: { cause: 'Something went wrong on the server', advice: 'Try again.' },
};

function noVerdict(code: keyof typeof NO_VERDICT, method: Method): RequestError {
  const { cause, advice } = NO_VERDICT[code];
  const isCommand = method !== 'GET';
  const doubt = isCommand ? ', so this may or may not have gone through' : '';
  return new RequestError(code, `${cause}${doubt}. ${advice}`, undefined, isCommand);
}

const isJpeg = (body: object): body is Uint8Array<ArrayBuffer> => body instanceof Uint8Array;

/** On Android, Expo's fetch hands over a body that was cut off as if it were whole. */
async function readAnswer(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type');
  if (type === JPEG) {
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!JPEG_END.every((byte, index) => bytes.at(index - JPEG_END.length) === byte)) {
      throw new Error('The picture was cut off');
    }
    return bytes;
  }
  // Parsing fails on a cut-off answer, and on a page from something in between, such as hotel wifi.
  const text = await response.text();
  return type || text ? JSON.parse(text) : undefined;
}

/** The HTTP API as one session sees it, with what its answers reveal: the time, and reachability. */
export class Server {
  /** False from a request that the server failed to serve until the next one that it serves. */
  readonly reachable = new Observable(true);
  /** The phone's time when it may last have missed news: on opening, waking or losing the socket. */
  readonly lostTouchAt = new Observable(Date.now());
  /** Turns true when the server stops accepting the token. */
  readonly sessionEnded = new Observable(false);
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  /** The session is ending because the person asked. */
  signingOut = false;
  private requestsSent = 0;
  private newestEnded = 0;

  constructor(
    readonly address: string,
    readonly token: string | null,
  ) {}

  now(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** Bodies and answers are JSON, except that a JPEG is a `Uint8Array` of its bytes. */
  async request<Name extends RouteName>(
    route: Name,
    ...given: InputArguments<Name>
  ): Promise<AnswerOf<Name>> {
    const input: AnyInput = given[0] ?? {};
    const { method, path } = splitRoute(route);
    const { status, answer } = await this.exchange(method, addressOf(path, input), input.body);
    if (status < 400) return answer as AnswerOf<Name>;

    const {
      code,
      message = 'The server refused that.',
      field,
    } = (answer ?? {}) as Partial<ErrorBody>;
    if (!code || code === 'server_error') throw noVerdict('server_error', method);
    if (code === 'signed_out') this.sessionEnded.set(true);
    throw new RequestError(code, message, field);
  }

  /** Ends the session by the person's own wish. The socket may hear of it before `end` returns. */
  async endSession(end: () => Promise<void>): Promise<void> {
    this.signingOut = true;
    try {
      await end();
      this.sessionEnded.set(true);
    } finally {
      this.signingOut = false;
    }
  }

  /** A request that stalled says nothing about the present once a later one has ended. */
  private noteReachable(turn: number, reachable: boolean): void {
    if (turn < this.newestEnded) return;
    this.newestEnded = turn;
    this.reachable.set(reachable);
  }

  private async exchange(method: Method, path: string, body?: object) {
    const turn = ++this.requestsSent;
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(`${this.address}/api/${path}`, {
        method,
        headers: {
          ...(this.token && { authorization: `Bearer ${this.token}` }),
          ...(body && { 'content-type': isJpeg(body) ? JPEG : 'application/json' }),
        },
        body: body && (isJpeg(body) ? body : JSON.stringify(body)),
        signal: timeout.signal,
      });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) this.clockOffsetMs = Date.parse(serverTime) - Date.now();
      const answer = await readAnswer(response);
      this.noteReachable(turn, response.status < 500);
      return { status: response.status, answer };
    } catch {
      this.noteReachable(turn, false);
      throw noVerdict(timeout.signal.aborted ? 'timed_out' : 'unreachable', method);
    } finally {
      clearTimeout(timer);
    }
  }
}
