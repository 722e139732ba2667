import {
  LIVE_BEAT_MS,
  LIVE_SIGNED_OUT,
  SECOND,
  type LiveMessage,
  type LiveRequest,
} from '@family-sos/contract';
import { Observable } from '../utils/observable';
import type { Server } from './server';

const LONGEST_SILENCE_MS = LIVE_BEAT_MS + 10 * SECOND;
const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 5 * SECOND;

type Listener = (message: LiveMessage) => void;

/** Keeps one WebSocket to the server, replacing it whenever it closes or goes silent. */
export class LiveSocket {
  readonly connected = new Observable(false);
  private readonly listeners = new Set<Listener>();
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private retryMs = FIRST_RETRY_MS;

  constructor(
    private readonly server: Server,
    private readonly token: string,
  ) {}

  listen(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  open(): void {
    this.close();
    const socket = new WebSocket(`${this.server.address.replace(/^http/, 'ws')}/api/live`);
    this.socket = socket;
    this.expectMessage();
    socket.onopen = () => this.send({ type: 'hello', token: this.token });
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === LIVE_SIGNED_OUT) this.server.sessionEnded.set(true);
      else this.retry();
    };
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  send(request: LiveRequest): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(request));
  }

  private receive(message: LiveMessage): void {
    this.expectMessage();
    if (message.type === 'ready') {
      this.retryMs = FIRST_RETRY_MS;
      this.connected.set(true);
    }
    this.listeners.forEach(listener => listener(message));
  }

  private expectMessage(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retry(), LONGEST_SILENCE_MS);
  }

  private retry(): void {
    this.close();
    this.connected.set(false);
    this.timer = setTimeout(() => this.open(), this.retryMs);
    this.retryMs = Math.min(2 * this.retryMs, LONGEST_RETRY_MS);
  }
}
