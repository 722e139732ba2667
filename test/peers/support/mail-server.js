import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { scratchFolder } from '../../support/databases.js';
import { listenForTest } from './servers.js';

const ACCOUNT = { username: 'sos@example.com', password: 'p@ss:w/rd #1' };

/** A self-signed certificate for 127.0.0.1. `file` is for whoever is to trust it. */
export async function makeCertificate() {
  const cwd = await scratchFolder();
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=test ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout key -out cert';
  execFileSync('openssl', request.split(' '), { cwd, stdio: 'ignore' });
  const file = join(cwd, 'cert');
  return { file, cert: readFileSync(file), key: readFileSync(join(cwd, 'key')) };
}

/** An SMTP server that wants a password. `options` are those of smtp-server. */
export async function startMailServer(options = {}) {
  const emails = [];
  const logins = [];
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    onAuth({ username, password }, _, done) {
      logins.push(username);
      const isRight = username === ACCOUNT.username && password === ACCOUNT.password;
      done(isRight ? null : new Error(`No such login: ${username}`), { user: username });
    },
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const body = raw.slice(raw.indexOf('\r\n\r\n') + 4);
      for (const { address } of envelope.rcptTo) emails.push({ to: address, text: body, raw });
      done();
    },
    ...options,
  }).on('error', () => undefined);
  const port = await listenForTest(smtp.server);
  const login = Object.values(ACCOUNT).map(encodeURIComponent).join(':');
  const url = `${options.secure ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${port}`;
  return { url, emails, logins };
}
