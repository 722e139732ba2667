import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../../support/databases.js';
import { CALLER, ownLoopback } from './callee.js';
import { runForTest } from './servers.js';

export const receive = method => `<recv request="${method}"/>`;

export const pause = ms => `<pause milliseconds="${ms}"/>`;

export const reply = (status, ...headers) =>
  `<send><![CDATA[\n${[
    `SIP/2.0 ${status}`,
    ...['[last_Via:]', '[last_From:]', '[last_To:];tag=1', '[last_Call-ID:]', '[last_CSeq:]'],
    ...headers,
    'Content-Length: 0',
  ].join('\n')}\n\n]]></send>`;

/** Challenges the first INVITE, and goes on only if the second has the right digest. */
export const demandLogin = (user, password) => `
  ${receive('INVITE')}
  ${reply('401 Unauthorized', 'WWW-Authenticate: Digest realm="trunk", nonce="4711"')}
  ${receive('ACK')}
  <recv request="INVITE">
    <action><verifyauth assign_to="valid" username="${user}" password="${password}"/></action>
  </recv>
  <nop test="valid" next="admitted"/>
  ${reply('403 Forbidden')}
  <recv request="ACK" next="over"/>
  <label id="admitted"/>`;

/** A trunk that sipp plays for one call. `ended` has code 0 if the call went by the script. */
export async function startScriptedTrunk(...steps) {
  const [host, folder] = [ownLoopback(), await scratchFolder()];
  const script = `<scenario name="trunk">${steps.join('\n')}<label id="over"/><nop/></scenario>`;
  await writeFile(join(folder, 'trunk.xml'), `<?xml version="1.0"?>\n${script}\n`);
  const where = `-i ${host} -p 5060 -bind_local -mi ${host} -ci ${host}`;
  const command = `sipp -sf trunk.xml ${where} -m 1 -nostdin -trace_msg -message_file heard`;
  // It need not be listening yet: the caller repeats its INVITE.
  const { ended } = runForTest(command.split(' '), folder);
  return { account: `sip:${CALLER}@${host}:5060`, ended, logFile: join(folder, 'heard') };
}
