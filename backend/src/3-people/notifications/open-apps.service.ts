import type { LiveMessage } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { WebSocket } from 'ws';
import type { Session } from '../sign-in/sessions.service.js';

export interface OpenApp extends Session {
  socket: WebSocket;
}

export function sendTo(apps: Iterable<OpenApp>, message: LiveMessage): void {
  const text = JSON.stringify(message);
  for (const { socket } of apps) socket.send(text);
}

/** The signed-in live sockets that this process holds. */
@Injectable()
export class OpenApps {
  readonly all = new Set<OpenApp>();
  /** By session id and by user id. */
  private readonly byId = new Map<string, OpenApp[]>();

  of(sessionOrUserId: string): OpenApp[] {
    return this.byId.get(sessionOrUserId) ?? [];
  }

  add(app: OpenApp): void {
    this.all.add(app);
    for (const id of [app.sessionId, app.userId]) this.byId.set(id, [...this.of(id), app]);
  }

  remove(app: OpenApp): void {
    this.all.delete(app);
    for (const id of [app.sessionId, app.userId]) {
      const others = this.of(id).filter(other => other !== app);
      if (others.length > 0) this.byId.set(id, others);
      else this.byId.delete(id);
    }
  }
}
