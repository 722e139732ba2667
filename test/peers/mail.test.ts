import { text } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { smtpMail } from '@family-sos/backend';
import { makeCertificate, startMailServer } from './support/mail-server.js';
import { EMAIL_FROM as from, startSkipping } from './support/worlds.js';

const email = { to: 'anna@example.com', subject: 'Your code', text: 'It is 123456.' };
const send = (url, more = {}) => smtpMail({ url, from }).send({ ...email, ...more });
/** Linux takes 0.0.0.0 to the server on loopback, and the adapter takes it for another machine. */
const asRemote = url => url.replace('127.0.0.1', '0.0.0.0');

describe('mail through SMTP', () => {
  test('logs in and delivers', async () => {
    let message;
    const { url } = await startMailServer({
      async onData(stream, _, done) {
        message = await text(stream);
        done();
      },
    });
    await send(url);
    expect(message.split('\r\n')).toEqual(
      expect.arrayContaining([
        `From: ${from}`,
        `To: ${email.to}`,
        'Subject: Your code',
        email.text,
      ]),
    );
  });

  test('the probe logs in, and sends nothing', async () => {
    const { url, emails, logins } = await startMailServer();
    await smtpMail({ url, from }).probe();
    expect([logins.length, emails]).toEqual([1, []]);
    const wrong = smtpMail({ url: url.replace('@127', 'x@127'), from });
    await expect(wrong.probe()).rejects.toThrow('refused the user name or password');
  });

  test('an address with a comma never reaches a second person', async () => {
    const recipients = [];
    const { url } = await startMailServer({
      onRcptTo({ address }, _, done) {
        recipients.push(address);
        done();
      },
    });
    await send(url, { to: 'anna@example.com,eve@example.com' }).catch(() => undefined);
    expect(recipients).not.toContain('eve@example.com');
  });

  test('a remote server without TLS gets neither the password nor the mail', async () => {
    const { url, emails, logins } = await startMailServer();
    await expect(send(`${asRemote(url)}?requireTLS=false`)).rejects.toThrow('does not offer TLS');
    expect([emails, logins]).toEqual([[], []]);
  });

  test.each([
    ['STARTTLS', { disabledCommands: [] }],
    ['TLS', { secure: true }],
  ])('nor does one whose certificate is not trusted, over %s', async (_, options) => {
    const { url, logins } = await startMailServer({ ...(await makeCertificate()), ...options });
    await expect(send(asRemote(url))).rejects.toThrow('certificate');
    expect(logins).toEqual([]);
  });

  test('a wrong password is named, and not quoted', async () => {
    const { url } = await startMailServer();
    await expect(send(url.replace('p%40ss', 'other'))).rejects.toThrow(
      /^The mail server refused the user name or password$/,
    );
  });

  test.each(['mail.example.com:587', 'http://user:secret@mail.example.com', 'smtp://'])(
    '%s is refused at once',
    url => expect(() => smtpMail({ url, from })).toThrow('must look like smtp://user:password@'),
  );
});

describe('the person signing in', () => {
  async function askForCode(serverOptions) {
    const { url } = await startMailServer(serverOptions);
    const world = await startSkipping(() => ({ mail: smtpMail({ url, from }) }));
    const { body } = await world.stranger.request('POST', 'sign-in/codes', { email: email.to });
    expect(world.logged.join('')).toContain('A sign-in email was not sent');
    expect(world.logged.join('')).not.toMatch(/anna|p@ss/);
    return body;
  }
  const refusing = responseCode => ({
    onRcptTo: (_, __, done) => done(Object.assign(new Error('No anna here'), { responseCode })),
  });
  const tryAgain = { code: 'unavailable', message: expect.stringContaining('Try again') };

  test('is told when the address is refused', async () => {
    expect(await askForCode(refusing(550))).toMatchObject({
      field: 'email',
      message: expect.stringContaining('refused that address'),
    });
  });

  test('is told to try again when the refusal is for now', async () => {
    expect(await askForCode(refusing(451))).toMatchObject(tryAgain);
  });

  test('is told to try again when the server hangs half way', async () => {
    expect(await askForCode({ onData: () => undefined })).toMatchObject(tryAgain);
  });
});
