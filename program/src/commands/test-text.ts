import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  CARRIER_LINK_DOWN,
  connectTo,
  KANNEL_RECEIPTS,
  kannelSms,
  type KannelOptions,
} from '@family-sos/backend';
import { SECOND } from '@family-sos/contract';
import { say } from '../terminal.js';

const RECEIPT_WAIT_MS = 30 * SECOND;
const LAST_WORDS = ['harbour', 'lantern', 'meadow', 'orchard', 'pebble', 'willow'];

/** Three parts, as long as a text to an emergency contact. */
const longText = (notice: string, lastWord: string): string =>
  `${notice} This message is long on purpose. A real alert is sent in several parts, and a ` +
  'gateway that is set up wrongly drops all but the first, while it still reports a delivery. ' +
  'So please check that you can read this to its very end, where there is one agreed word. ' +
  `The last word is ${lastWord}`;

/** The address of this machine that faces Kannel, so that a receipt can come back to it. */
async function addressFacing(kannelUrl: string, signal: AbortSignal): Promise<string> {
  const socket = await connectTo(new URL(kannelUrl), 'Kannel', signal);
  const { localAddress = '127.0.0.1' } = socket;
  socket.end();
  return localAddress;
}

/**
 * Sends a text, and throws unless the carrier takes it. The command hears the receipts on a port of
 * its own, so it works whether or not a server is running.
 */
export async function testText(
  kannel: KannelOptions,
  { to, notice }: { to: string; notice: string },
  within: (ms: number) => AbortSignal,
): Promise<void> {
  const [id, lastWord = ''] = [randomUUID(), LAST_WORDS[randomInt(LAST_WORDS.length)]];
  const sending = within(15 * SECOND);
  const host = await addressFacing(kannel.url, sending);
  const heard = new Set<string>();
  const listener = createServer(({ url = '' }, response) => {
    const receipt = KANNEL_RECEIPTS.get(url.split(`/${id}?status=`)[1] ?? '');
    if (receipt) heard.add(receipt.note ?? 'accepted');
    response.end();
  });
  await once(listener.listen(0, host), 'listening');
  const { port } = listener.address() as AddressInfo;
  const receiptsUrl = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

  const text = { id, to, text: longText(notice, lastWord) };
  if ((await kannelSms({ ...kannel, receiptsUrl }).send(text, sending)) === 'queued') {
    throw new Error(`The text is only queued: ${CARRIER_LINK_DOWN}.`);
  }
  say(
    `Kannel accepted a text of several parts for ${to}. Its last word is "${lastWord}".`,
    'If that word does not arrive, set max-messages and concatenation in kannel.conf.',
    'Waiting for the receipt.',
  );
  const waiting = within(RECEIPT_WAIT_MS);
  while (!waiting.aborted && !heard.has('delivered') && !heard.has('undeliverable')) {
    await sleep(100);
  }
  if (heard.has('delivered')) return say('The first part was delivered.');
  if (heard.has('undeliverable')) throw new Error('The carrier refused the text, or gave up.');
  if (heard.has('accepted')) return say('The carrier took it, and has not reported a delivery.');
  throw new Error(`No receipt came to ${receiptsUrl}, so the text may not have gone out.`);
}
