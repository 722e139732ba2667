import type { SmsChannel } from './channels.js';
import { readWebUrl } from './server-url.js';
import { GSM_ALPHABET } from './text-parts.js';

/** Unless it is told to use this, Kannel turns any character outside GSM's into a question mark. */
const UCS_2 = '2';
const EVERY_RECEIPT = '63';
/** A text names the time of the alarm but not the day, so it must not arrive on another. */
const VALID_MINUTES = '720';
const URL_FORM = 'http://host:13013/cgi-bin/sendsms?username=USER&password=PASSWORD';

export interface KannelOptions {
  /** Kannel's `sendsms` address, with the account, and any route, in its query. */
  url: string;
  from: string;
  /** This server's base address, as Kannel reaches it. */
  receiptsUrl: string;
}

export function kannelSms({ url, from, receiptsUrl }: KannelOptions): SmsChannel {
  const gateway = readWebUrl(url, URL_FORM);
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
      const response = await fetch(request, { signal, redirect: 'error' }).catch(
        (error: Error & { cause?: { code?: string } }) => {
          throw new Error(`Kannel could not be reached: ${error.cause?.code ?? error.name}`);
        },
      );
      // Its words may quote the number, so they go no further.
      const answer = await response.text();
      if (response.ok && answer.startsWith('0:')) return 'sent';
      if (response.ok && answer.startsWith('3:')) return 'queued';
      const hint = response.status === 403 ? ': a wrong user or password, or no route' : '';
      throw new Error(`Kannel did not take the text (HTTP ${response.status})${hint}`);
    },
  };
}
