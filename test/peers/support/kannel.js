import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { scratchFolder } from '../../support/databases.js';
import { freePort } from '../../support/ports.js';
import { until } from '../../support/until.js';
import { Carrier } from './carrier.js';
import { listenForTest, runForTest } from './servers.js';

export const KANNEL_PASSWORD = 'kannel-secret';

const manual = readFileSync(new URL('../../../docs/channels.md', import.meta.url), 'utf8');
const [documentedReplies] = /^group = sms-service\n[^`]*/m.exec(manual);

const configuration = ({ admin, boxes, sendsms, carrier, queue, receipts, immediate }) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin
status-password = status
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1
box-deny-ip = "*.*.*.*"
box-allow-ip = 127.0.0.1
store-type = spool
store-location = ${queue}
dlr-storage = spool
dlr-spool = ${receipts}
sms-resend-freq = 1

group = smsc
smsc = smpp
smsc-id = carrier
host = 127.0.0.1
port = ${carrier}
transceiver-mode = true
smsc-username = sos
smsc-password = sos
system-type = ""
reconnect-delay = 1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1
http-request-retry = 30
http-queue-delay = 10
immediate-sendsms-reply = ${immediate}

${documentedReplies}

group = sendsms-user
username = sos
password = ${KANNEL_PASSWORD}
max-messages = 20
concatenation = true
`;

const read = url =>
  fetch(url).then(
    response => response.text(),
    () => '',
  );

/** For a test that reads no receipt. A port that resets its connections can crash smsbox. */
export async function discardReceipts() {
  return `http://127.0.0.1:${await listenForTest(createServer((_, response) => response.end()))}`;
}

/** Debian's Kannel, linked to a carrier. Returns its `sendsms` address and that carrier. */
export async function startKannel({ isLinkUp = true, immediate = false } = {}) {
  const carrier = Object.assign(new Carrier(), { isUp: isLinkUp });
  await carrier.listen();
  const [admin, boxes, sendsms] = await Promise.all([freePort(), freePort(), freePort()]);
  const file = join(await scratchFolder(), 'kannel.conf');
  const spools = { queue: await scratchFolder(), receipts: await scratchFolder() };
  await writeFile(
    file,
    configuration({ admin, boxes, sendsms, carrier: carrier.port, immediate, ...spools }),
  );

  const statusUrl = `http://127.0.0.1:${admin}/status.txt?password=status`;
  const status = () => read(statusUrl);
  const bearerbox = runForTest(['bearerbox', '-v', '1', file]);
  const link = isLinkUp ? /SMPP:.*\(online/ : /Status: running/;
  await until(async () => link.test(await status()), bearerbox.output);
  const smsbox = runForTest(['smsbox', '-v', '1', file]);
  await until(async () => (await status()).includes('smsbox:'), smsbox.output);

  const url = `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=sos&password=${KANNEL_PASSWORD}`;
  return { url, statusUrl, carrier };
}
