import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../support/databases.js';
import { startInbox } from '../../support/inbox.js';

const ACCOUNT = { username: 'sos@example.com', password: 'p@ss:w/rd #1' };

/** A self-signed certificate for an address. `file` is for whoever is to trust it. */
export async function makeCertificate(address = '127.0.0.1') {
  const cwd = await scratchFolder();
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=test ' +
    `-addext subjectAltName=IP:${address} -keyout key -out cert`;
  execFileSync('openssl', request.split(' '), { cwd, stdio: 'ignore' });
  const [file, keyFile] = [join(cwd, 'cert'), join(cwd, 'key')];
  return { file, keyFile, cert: readFileSync(file), key: readFileSync(keyFile) };
}

/** An inbox that wants a password, until the test ends. `options` are those of smtp-server. */
export async function startMailServer(options = {}) {
  const logins = [];
  const { url, emails, close } = await startInbox({
    authOptional: false,
    allowInsecureAuth: true,
    onAuth({ username, password }, _, done) {
      logins.push(username);
      const isRight = username === ACCOUNT.username && password === ACCOUNT.password;
      done(isRight ? null : new Error(`No such login: ${username}`), { user: username });
    },
    ...options,
  });
  onTestFinished(close);
  const login = Object.values(ACCOUNT).map(encodeURIComponent).join(':');
  const scheme = options.secure ? 'smtps' : 'smtp';
  return { url: `${scheme}://${login}@${new URL(url).host}`, emails, logins };
}
