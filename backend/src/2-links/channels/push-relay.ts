import { createHash, createHmac } from 'node:crypto';
import { isLocalToken, SECOND } from '@family-sos/contract';
import { DeadToken, type AddressedPush, type PushChannel } from './channels.js';
import { connectTo, readWebUrl } from './server-url.js';

const GONE = 410;

function toMessage({ pushToken, platform, ...push }: AddressedPush) {
  const tokenHash = createHash('sha256').update(pushToken).digest('hex');
  return {
    id: `${push.id}-${tokenHash.slice(0, 16)}`,
    deviceToken: pushToken,
    tokenKind: isLocalToken(pushToken) ? 'local' : 'system',
    platform,
    priority: push.priority,
    sound: push.priority === 'high' ? 'alarm.wav' : 'default',
    title: push.title,
    body: push.body,
    data: push,
  };
}

/** POSTs each push to the operator's relay, signed. docs/push-relay.md has the format. */
export function pushRelay({ url, secret }: { url: string; secret: string }): PushChannel {
  const relay = readWebUrl(url, 'https://host/path');
  // A relay refuses a timestamp that is far from its own clock, so a step of ours must not show.
  let relayAheadMs = 0;
  return {
    async send(push, signal) {
      const message = toMessage(push);
      const body = JSON.stringify(message);
      const timestamp = String(Math.floor((Date.now() + relayAheadMs) / SECOND));
      const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
      const response = await fetch(relay, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': message.id,
          'x-relay-timestamp': timestamp,
          'x-relay-signature': `sha256=${signature}`,
        },
        body,
        redirect: 'manual',
        signal,
      });
      relayAheadMs = Date.parse(response.headers.get('date') ?? '') - Date.now() || 0;
      await response.body?.cancel();
      if (response.status === GONE) throw new DeadToken();
      if (!response.ok) throw new Error(`The push relay answered ${response.status}`);
    },
    async probe(signal) {
      // The relay's format has no request that sends nothing, so this only connects.
      (await connectTo(relay, 'The push relay', signal)).destroySoon();
    },
  };
}
