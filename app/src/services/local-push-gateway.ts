import type { DeviceRegistration, Platform, Push, ReceiptRequest } from '@family-sos/contract';
import type { LiveSocket } from './live-socket';
import type { PushGateway, PushHandler } from './push-gateway';
import type { Server } from './server';

/**
 * Takes pushes from the live socket, so they arrive only while the app runs. The server keeps each
 * one, and sends it again on the next connection, until the app says that it was received.
 */
export class LocalPushGateway implements PushGateway {
  private readonly shown = new Map<string, Promise<void>>();

  constructor(
    private readonly server: Server,
    private readonly socket: LiveSocket,
  ) {}

  async register(deviceToken: string, platform: Platform, blocked?: boolean): Promise<void> {
    const device: DeviceRegistration = { pushToken: deviceToken, platform, blocked };
    await this.server.request('PUT', 'devices/current', device);
  }

  onAlert(handler: PushHandler): () => void {
    return this.socket.listen(message => {
      if (message.type !== 'push') return;
      // A push that fails here stays with the server, which is the retry.
      this.deliver(message.push, handler).catch(() => {});
    });
  }

  unregister(): Promise<void> {
    return this.server.request('DELETE', 'devices/current');
  }

  private async deliver(push: Push, handler: PushHandler): Promise<void> {
    const showing = this.shown.get(push.id)?.catch(() => handler(push)) ?? handler(push);
    this.shown.set(push.id, showing);
    await showing;
    if (push.priority === 'high' && push.alertId) {
      const receipt: ReceiptRequest = { pushId: push.id };
      await this.server.request('POST', `alerts/${push.alertId}/receipt`, receipt);
    }
    this.socket.send({ type: 'received', pushId: push.id });
  }
}
