import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../support/inbox.js';
import { Program } from '../support/program.js';
import { startStub } from './support.js';

test('a test email needs only the email settings, and a refusal is a failure', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const program = new Program({ SMTP_URL: inbox.url, EMAIL_FROM: 'Family SOS <sos@example.com>' });
  expect((await program.run('test', 'email', ' Anna@Example.com')).code).toBe(0);
  expect(inbox.emails).toEqual([
    { to: 'anna@example.com', text: expect.stringContaining('There is no emergency') },
  ]);
  inbox.refusal = 'Try later';
  expect(await program.run('test', 'email', 'anna@example.com')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('451'),
  });
});

test('a test text goes to the number as it was typed, and fails if it is only queued', async () => {
  const answers = ['0: Accepted for delivery', '3: Queued for later delivery'];
  const { url, requests } = await startStub(({ url, response }) => {
    response.end(answers.shift());
    const receiptUrl = new URLSearchParams(url).get('dlr-url');
    if (answers.length > 0) void fetch(receiptUrl.replace('%d', '1'));
  });
  const program = new Program({ KANNEL_URL: url, TEXT_FROM: 'FamilySOS', RECEIPTS_URL: url });
  const text = () => program.run('test', 'text', '+44', '(0)7700', '900-123');
  expect((await text()).code).toBe(0);
  expect(new URL(requests[0].url, url).searchParams.get('to')).toBe('+447700900123');
  expect(await text()).toMatchObject({ code: 1, stderr: expect.stringContaining('only queued') });
});

test('a test text gives up on a gateway that hangs, also after a garbage collection', async () => {
  const { url } = await startStub();
  const NODE_OPTIONS = '--expose-gc --import=data:text/javascript,setInterval(gc,1000)';
  const settings = { KANNEL_URL: url, TEXT_FROM: 'FamilySOS', RECEIPTS_URL: url, NODE_OPTIONS };
  const sender = new Program(settings).start('test', 'text', '+447700900123');
  onTestFinished(sender.kill);
  expect(await sender.ended).toMatchObject({ code: 1, stderr: expect.stringContaining('Timeout') });
});

test.each([
  ['07700900123', 'country code'],
  ['+447700900123', 'SIP_ACCOUNT is not set'],
])('a test call to %s is refused with its cause', async (to, cause) => {
  expect(await new Program({}).run('test', 'call', to)).toMatchObject({
    code: 2,
    stderr: expect.stringContaining(cause),
  });
});
