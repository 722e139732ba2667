import { CARRIER_LINK_DOWN, type SmsChannel } from './channels.js';
import { readWebUrl } from './server-url.js';
import { GSM_ALPHABET } from './text-parts.js';
import { HANDED_OVER, type TextState } from './text-progress.js';

/** Unless it is told to use this, Kannel turns any character outside GSM's into a question mark. */
const UCS_2 = '2';
const EVERY_RECEIPT = '63';
/** A text names the time of the alarm but not the day, so it must not arrive on another. */
const VALID_MINUTES = '720';
const URL_FORM = 'http://host:13013/cgi-bin/sendsms?username=USER&password=PASSWORD';
const STATUS_URL_FORM = 'http://host:13000/status.txt?password=PASSWORD';

const UNDELIVERABLE: TextState = { status: 'failed', note: 'undeliverable' };

/** Kannel's statuses. 4, waiting at the carrier, is left out. */
export const KANNEL_RECEIPTS = new Map<string, TextState>([
  ['8', HANDED_OVER.sent],
  ['1', { status: 'sent', note: 'delivered' }],
  ['2', UNDELIVERABLE],
  ['16', UNDELIVERABLE], // The carrier refused it.
  ['34', UNDELIVERABLE], // It expired.
]);

export interface KannelOptions {
  /** Kannel's `sendsms` address, with the account, and any route, in its query. */
  url: string;
  /** Its `status.txt`, with the password. Only there can a probe see the carrier's link. */
  statusUrl?: string;
  from: string;
  /** This server's base address, as Kannel reaches it. */
  receiptsUrl: string;
}

/** Its words may quote the number, so they go no further than this file. */
async function ask(request: URL, signal: AbortSignal) {
  const response = await fetch(request, { signal, redirect: 'error' }).catch(
    (error: Error & { cause?: { code?: string } }) => {
      throw new Error(`Kannel could not be reached: ${error.cause?.code ?? error.name}`);
    },
  );
  return { status: response.status, answer: await response.text() };
}

function refusal(status: number): Error {
  const hint = status === 403 ? ': a wrong user or password, or no route' : '';
  return new Error(`Kannel did not take the text (HTTP ${status})${hint}`);
}

export function kannelSms({ url, statusUrl, from, receiptsUrl }: KannelOptions): SmsChannel {
  const gateway = readWebUrl(url, URL_FORM);
  const statusPage = statusUrl && readWebUrl(statusUrl, STATUS_URL_FORM);
  const receipts = `${receiptsUrl.replace(/\/+$/, '')}/api/text-receipts`;
  return {
    async send({ id, to, text }, signal) {
      const request = new URL(gateway);
      const fields = {
        ...{ from, to, text, charset: 'UTF-8', validity: VALID_MINUTES },
        ...(GSM_ALPHABET.test(text) ? {} : { coding: UCS_2 }),
        'dlr-mask': EVERY_RECEIPT,
        'dlr-url': `${receipts}/${id}?status=%d`,
      };
      for (const [name, value] of Object.entries(fields)) request.searchParams.set(name, value);
      const { status, answer } = await ask(request, signal);
      // With `immediate-sendsms-reply` it says "Sent." before it knows about the carrier.
      if (status < 300 && /^(0:|Sent\.)/.test(answer)) return 'sent';
      if (status < 300 && answer.startsWith('3:')) return 'queued';
      throw refusal(status);
    },

    async probe(signal) {
      // It checks the account first, and then misses the recipient.
      const request = new URL(gateway);
      request.searchParams.delete('to');
      const { status } = await ask(request, signal);
      if (status > 400) throw refusal(status);
      if (!statusPage) return;
      const { answer } = await ask(statusPage, signal);
      if (!answer.includes('SMSC')) throw new Error('Kannel did not show its status');
      if (!answer.includes('(online ')) throw new Error(CARRIER_LINK_DOWN);
    },
  };
}
