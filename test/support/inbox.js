import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `emails` holds `{to, text}`, where the text is the body as sent.
 * While `refusal` is set, it answers every recipient with those words. `options` are SMTPServer's.
 */
export async function startInbox(options = {}) {
  const inbox = { emails: [], refusal: null };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(inbox.refusal && Object.assign(new Error(inbox.refusal), { responseCode: 451 })),
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      const body = message.slice(message.indexOf('\r\n\r\n') + 4);
      inbox.emails.push({ to: envelope.rcptTo[0].address, text: body });
      done();
    },
    ...options,
  });
  // A client that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise(closed => server.close(closed)),
  });
}
