import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { Injectable } from '@nestjs/common';
import type { InstantCommand } from '../../1-base/catalogue/payloads.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Log } from '../../1-base/log/log.js';
import { Connection, type ConnectionHost } from './connection.js';
import { RefusedConnections } from './refused-connections.js';
import { RoutineQueue } from './routine-queue.js';
import type { WatchHandler } from './session.js';
import { UnstoredAlarms } from './unstored-alarms.service.js';

interface ListenOptions {
  host: string;
  port: number;
  /** Decides by its source address whether a connection is let in. */
  allows?: (address: string) => boolean;
}

/** Room for everyone who reconnects at once after a restart, as far as the system allows. */
export const LISTEN_BACKLOG = 65_535;

/** The TCP listener that watches connect to. It knows no feature. */
@Injectable()
export class WatchLink {
  readonly routine = new RoutineQueue();
  private readonly connections = new Set<Connection>();
  private readonly byImei = new Map<string, Connection>();
  private readonly refused: RefusedConnections;
  private handler?: WatchHandler;
  private server?: Server;

  constructor(
    private readonly log: Log,
    private readonly unstored: UnstoredAlarms,
    private readonly clock: Clock,
  ) {
    this.refused = new RefusedConnections(log);
  }

  handOver(handler: WatchHandler): void {
    this.handler = handler;
  }

  /** Resolves with the port, which the system picks when asked for 0. */
  async listen({ host, port, allows }: ListenOptions): Promise<number> {
    const { handler, unstored, routine, clock, log } = this;
    if (!handler) throw new Error('The watch link has no handler yet.');
    const onIdentified = (connection: Connection): void => {
      this.byImei.get(connection.imei)?.close();
      this.byImei.set(connection.imei, connection);
    };
    const shared = { handler, unstored, routine, clock, log, onIdentified };

    // Half-open, so that a watch which hangs up after its report still gets the reply.
    const server = createServer({ noDelay: true, allowHalfOpen: true }, socket => {
      if (allows && !allows(socket.remoteAddress ?? '')) this.refused.turnAway(socket, handler);
      else this.admit(socket, shared);
    });
    await once(server.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
    server.on('error', err => this.log.error({ err }, 'A watch connection was not accepted'));
    this.server = server;
    this.unstored.start(handler);
    return (server.address() as AddressInfo).port;
  }

  /** False when this process holds no open connection to the watch. */
  send(imei: string, command: InstantCommand): boolean {
    return this.byImei.get(imei)?.send(command) ?? false;
  }

  /** Closes this session if it is here and still open. */
  drop(imei: string, sessionId: string): void {
    const connection = this.byImei.get(imei);
    if (connection?.id === sessionId) connection.close();
  }

  /** Resolves once all that has arrived is handled, so call it before closing the database. */
  async close(): Promise<void> {
    this.server?.close();
    this.server = undefined;
    this.refused.close();
    const connections = [...this.connections];
    for (const connection of connections) connection.close();
    await Promise.all(connections.map(connection => connection.finished));
    await this.unstored.stop();
  }

  private admit(socket: Socket, host: ConnectionHost): void {
    this.routine.noteArrival();
    const connection = new Connection(socket, host);
    this.connections.add(connection);
    void connection.finished.then(() => {
      this.connections.delete(connection);
      if (this.byImei.get(connection.imei) === connection) this.byImei.delete(connection.imei);
    });
  }
}
