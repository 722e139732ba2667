import { SECOND, type Platform, type Push } from '@family-sos/contract';
import type { LiveSocket } from './live-socket';
import type { PushGateway, PushHandler } from './push-gateway';
import { isTemporaryFailure, type Server } from './server';

const RECEIPT_RETRY_MS = 2 * SECOND;

/**
 * Takes pushes from the live socket, so they arrive only while the app runs. The server keeps each
 * one, and sends it again on the next connection, until the app says that it was received.
 */
export class LocalPushGateway implements PushGateway {
  private readonly shown = new Map<string, Promise<void>>();
  private readonly retries = new Set<ReturnType<typeof setTimeout>>();
  private isListening = false;

  constructor(
    private readonly server: Server,
    private readonly socket: LiveSocket,
  ) {}

  async register(deviceToken: string, platform: Platform, blocked?: boolean): Promise<void> {
    const body = { pushToken: deviceToken, platform, blocked };
    await this.server.request('PUT devices/current', { body });
  }

  onAlert(handler: PushHandler): () => void {
    this.isListening = true;
    const stopListening = this.socket.listen(message => {
      if (message.type !== 'push') return;
      // A push that fails here stays with the server, which is the retry.
      this.deliver(message.push, handler).catch(() => {});
    });
    return () => {
      stopListening();
      this.isListening = false;
      this.retries.forEach(clearTimeout);
    };
  }

  unregister(): Promise<void> {
    return this.server.request('DELETE devices/current');
  }

  private async deliver(push: Push, handler: PushHandler): Promise<void> {
    const showing = this.shown.get(push.id)?.catch(() => handler(push)) ?? handler(push);
    this.shown.set(push.id, showing);
    await showing;
    this.socket.send({ type: 'received', pushId: push.id });
    if (push.priority === 'high' && push.alertId) await this.confirm(push.alertId, push.id);
  }

  /** The socket may be dead without showing it, and the family reads who was reached. */
  private async confirm(alertId: string, pushId: string): Promise<void> {
    const receipt = { alertId, body: { pushId } };
    await this.server.request('POST alerts/:alertId/receipt', receipt).catch(error => {
      if (!isTemporaryFailure(error) || !this.isListening) return;
      const retry = setTimeout(() => {
        this.retries.delete(retry);
        void this.confirm(alertId, pushId);
      }, RECEIPT_RETRY_MS);
      this.retries.add(retry);
    });
  }
}
