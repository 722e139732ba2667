import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../support/databases.js';
import { startChild } from '../../support/child.js';
import { until } from '../../support/until.js';
import { CALLER, ownLoopback } from './callee.js';
import { makeCertificate } from './mail-server.js';

export const TRUNK_LOGIN = { user: 'trunk-user', password: "p;a=s s'(1)#" };

const configuration = ({
  host,
  phones,
  folder,
  certificate,
  needsRegistration,
  numbers,
}) => `#!KAMAILIO
debug=1
children=1
tcp_children=1
auto_aliases=no
enable_tls=yes
run_dir="${folder}"
listen=udp:${host}:5060
listen=tls:${host}:5061
${'tls tm sl rr pv xlog textops siputils usrloc registrar auth nathelper kex'
  .split(' ')
  .map(name => `loadmodule "${name}.so"`)
  .join('\n')}
modparam("tls", "certificate", "${certificate.file}")
modparam("tls", "private_key", "${certificate.keyFile}")
modparam("tls", "tls_method", "TLSv1.2+")
modparam("registrar", "max_contacts", 1)
modparam("nathelper|registrar", "received_avp", "$avp(received)")

request_route {
  xlog("L_NOTICE", "heard $rm over $pr to $rU\\n");
  if (has_totag()) {
    if (loose_route()) { handle_ruri_alias(); t_relay(); }
    else if (is_method("ACK") && t_check_trans()) t_relay();
    exit;
  }
  if (is_method("CANCEL")) { if (t_check_trans()) t_relay(); exit; }
  if (is_method("OPTIONS")) { sl_send_reply("200", "OK"); exit; }
  if (!pv_auth_check("trunk", "${TRUNK_LOGIN.password}", "0", "0") || $au != "${TRUNK_LOGIN.user}") {
    if (has_credentials("trunk")) sl_send_reply("403", "Forbidden");
    else auth_challenge("trunk", "0");
    exit;
  }
  if (is_method("REGISTER")) {
    save("location");
    if (registered("location", "$fu")) xlog("L_NOTICE", "heard a registration\\n");
    else xlog("L_NOTICE", "heard the end of a registration\\n");
    exit;
  }
  ${needsRegistration ? 'if (!registered("location", "$fu")) { sl_send_reply("403", "Register"); exit; }' : ''}
  if (!($rU =~ "${numbers}")) { sl_send_reply("400", "Wrong form of number"); exit; }
  $ru = "sip:+" + $(rU{re.subst,/^(00|[+])//}) + "@${phones}:5060";
  if ($pr == "tls") add_contact_alias();
  record_route();
  t_relay();
}
`;

/**
 * Debian's Kamailio as a trunk in front of a callee's phones. It wants digest authentication, and
 * allows the account one registration. `certifiedAs` is the address in its TLS certificate.
 */
export async function startKamailio(callee, options = {}) {
  const [host, folder] = [ownLoopback(), await scratchFolder()];
  const { certifiedAs = host, needsRegistration = false, numbers = '^[+]44' } = options;
  const certificate = await makeCertificate(certifiedAs);
  const file = join(folder, 'kamailio.cfg');
  const phones = callee.host;
  await writeFile(
    file,
    configuration({ host, phones, folder, certificate, needsRegistration, numbers }),
  );
  const kamailio = startChild(['/usr/sbin/kamailio', '-DD', '-E', '-m', '64', '-f', file]);
  // Only a gentle stop ends its workers too.
  onTestFinished(() => kamailio.stop());
  await until(() => isListening(host, 5061), kamailio.output);
  return {
    account: `sip:${CALLER}@${host}:5060`,
    tlsAccount: `sip:${CALLER}@${host};transport=tls`,
    certificateFile: certificate.file,
    /** Such as `INVITE over udp to +447700900001`, and `a registration`. */
    heard: () => [...kamailio.output().matchAll(/heard (.*)/g)].map(([, what]) => what),
  };
}

function isListening(host, port) {
  return new Promise(resolve => {
    const socket = connect(port, host, () => resolve(socket.destroy()));
    socket.on('error', () => resolve(false));
  });
}
