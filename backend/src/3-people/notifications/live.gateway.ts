import type { Server } from 'node:http';
import {
  LIVE_BEAT_MS,
  LIVE_SIGNED_OUT,
  SECOND,
  type LiveRequest,
  type Push,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { WebSocketServer, type WebSocket } from 'ws';
import { PUSHED, SESSION_ENDED } from '../../1-base/catalogue/topics.js';
import { Database } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import { Sessions } from '../sign-in/sessions.service.js';
import { KeptPushes } from './kept-pushes.service.js';
import { OpenApps, sendTo, type OpenApp } from './open-apps.service.js';
import { PushReceipts } from './push-receipts.service.js';
import { SocketSends } from './socket-sends.service.js';

const HELLO_LIMIT_MS = 10 * SECOND;
const MAX_MESSAGE_BYTES = 1024;
const BAD_MESSAGE = 1008;
const TRY_AGAIN = 1013;

function readRequest(text: string): LiveRequest | undefined {
  try {
    const { type, token, pushId } = JSON.parse(text) as Record<string, unknown>;
    if (typeof token === 'string') return { type: 'hello', token };
    return type === 'received' && isUUID(pushId) ? { type, pushId: pushId as string } : undefined;
  } catch {
    return undefined;
  }
}

/** The WebSocket at `/api/live`: the local push gateway, and the way that hints travel. */
@Injectable()
export class LiveGateway {
  private readonly server = new WebSocketServer({
    noServer: true,
    path: '/api/live',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  private readonly unanswered = new WeakSet<WebSocket>();
  private beats: NodeJS.Timeout | undefined;

  constructor(
    database: Database,
    private readonly sessions: Sessions,
    private readonly kept: KeptPushes,
    private readonly receipts: PushReceipts,
    private readonly sends: SocketSends,
    private readonly apps: OpenApps,
    private readonly log: Log,
  ) {
    const { signals } = database;
    signals.on(PUSHED, 'LiveGateway', ({ push, sessionIds }) => {
      this.deliver(
        sessionIds.flatMap(id => apps.of(id)),
        push,
      );
    });
    signals.on(SESSION_ENDED, 'LiveGateway', sessionId => {
      for (const { socket } of apps.of(sessionId)) socket.close(LIVE_SIGNED_OUT);
    });
    signals.onResume(async () => {
      for (const app of [...apps.all]) await this.orHangUp(app.socket, this.catchUp(app));
    });
  }

  attach(http: Server): void {
    http.on('upgrade', (request, socket, head) => {
      this.server.handleUpgrade(request, socket, head, opened => this.accept(opened));
    });
    this.beats = setInterval(() => this.beat(), LIVE_BEAT_MS);
  }

  close(): void {
    clearInterval(this.beats);
    this.server.close();
    for (const socket of this.server.clients) socket.terminate();
  }

  private accept(socket: WebSocket): void {
    const helloLimit = setTimeout(() => socket.terminate(), HELLO_LIMIT_MS);
    let app: OpenApp | undefined;
    let inTurn = Promise.resolve();
    let waiting = 0;
    const handle = async (request: LiveRequest | undefined): Promise<void> => {
      if (request?.type === 'received' && app) {
        return this.receipts.confirmPush({ id: request.pushId, sessionId: app.sessionId });
      }
      if (request?.type !== 'hello' || app) return socket.close(BAD_MESSAGE);
      const session = await this.sessions.find(request.token);
      if (!session) return socket.close(LIVE_SIGNED_OUT);
      if (socket.readyState !== socket.OPEN) return undefined;
      clearTimeout(helloLimit);
      app = { socket, ...session };
      this.apps.add(app);
      return this.catchUp(app);
    };
    socket.on('message', (data: Buffer) => {
      // One socket's messages are taken in turn, and it is not read while they wait.
      if (waiting++ > 0) socket.pause();
      inTurn = inTurn.then(async () => {
        await this.orHangUp(socket, handle(readRequest(data.toString())));
        if (--waiting === 0) socket.resume();
      });
    });
    socket.on('pong', () => this.unanswered.delete(socket));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      clearTimeout(helloLimit);
      if (app) this.apps.remove(app);
    });
  }

  private async catchUp(app: OpenApp): Promise<void> {
    const pushes = await this.kept.waitingFor(app.sessionId);
    sendTo([app], { type: 'ready' });
    for (const push of pushes) this.deliver([app], push);
  }

  private deliver(apps: OpenApp[], push: Push): void {
    sendTo(apps, { type: 'push', push });
    if (push.priority !== 'high') return;
    for (const { sessionId } of apps) this.sends.add({ id: push.id, sessionId });
  }

  /** The app reconnects and catches up, so hanging up is the one recovery needed. */
  private async orHangUp(socket: WebSocket, work: Promise<void>): Promise<void> {
    await work.catch((err: unknown) => {
      this.log.warn({ err }, 'A live socket could not be served');
      socket.close(TRY_AGAIN);
    });
  }

  private beat(): void {
    for (const { socket } of this.apps.all) {
      if (this.unanswered.has(socket)) socket.terminate();
      else socket.ping();
      this.unanswered.add(socket);
    }
    sendTo(this.apps.all, { type: 'beat' });
  }
}
