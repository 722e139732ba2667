import { unescape } from 'node:querystring';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { createTransport } from 'nodemailer';
import { AddressRefused, type MailChannel } from './channels.js';
import { isLoopback, readServerUrl } from './server-url.js';

const STEP_LIMIT_MS = 6 * SECOND;
/** The app gives up after 15 s, and the person signing in must have the reason by then. */
const SEND_LIMIT_MS = 12 * SECOND;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Leaves out the server's own words, which may quote the address or the account. */
function explain({ code, command, responseCode, message }: SmtpError): Error {
  if (code === 'ETLS' && responseCode) return new Error('The mail server does not offer TLS');
  if (!responseCode) return new Error(`The mail server could not be reached: ${message}`);
  if (code === 'EAUTH') return new Error('The mail server refused the user name or password');
  return command === 'RCPT TO' && responseCode >= 500
    ? new AddressRefused(`The mail server refused the recipient with ${responseCode}`)
    : new Error(`The mail server answered ${responseCode}`);
}

async function inTime(work: Promise<unknown>): Promise<void> {
  const tooSlow = sleep(SEND_LIMIT_MS, null, { ref: false }).then(() => {
    throw new Error('No answer in time');
  });
  await Promise.race([work, tooSlow]).catch((error: SmtpError) => {
    throw explain(error);
  });
}

/** `url` is `smtp://` for STARTTLS or `smtps://`. Only a server on loopback may go without TLS. */
export function smtpMail({ url, from }: { url: string; from: string }): MailChannel {
  const server = readServerUrl(url, ['smtp:', 'smtps:'], 'smtp://user:password@host:587');
  const host = server.hostname.replace(/[[\]]/g, '');
  const secure = server.protocol === 'smtps:';
  const transport = createTransport({
    host,
    port: Number(server.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(host),
    // A local relay's certificate is for its public name, if it is valid at all.
    ignoreTLS: isLoopback(host),
    auth: server.username
      ? { user: unescape(server.username), pass: unescape(server.password) }
      : undefined,
    dnsTimeout: STEP_LIMIT_MS,
    connectionTimeout: STEP_LIMIT_MS,
    greetingTimeout: STEP_LIMIT_MS,
    socketTimeout: SEND_LIMIT_MS,
  });
  return {
    send: ({ to, subject, text }) =>
      inTime(transport.sendMail({ from, to: { name: '', address: to }, subject, text })),
    probe: () => inTime(transport.verify()),
  };
}
