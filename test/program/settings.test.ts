import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { ROOT, scratchFolder, send, startServedWorld } from '../support/index.js';
import { freePort } from '../support/ports.js';
import { Program } from '../support/program.js';
import { ALL_OFF, RELAY_SECRET, startStub } from './support.js';

const namesIn = (text: string) =>
  [...text.matchAll(/^ {2}([A-Z_]{4,}) /gm)].map(([, name]) => name);

/** Runs `serve`, expects it to refuse and to leave nothing behind, and returns what it said. */
async function refusal(settings) {
  const cwd = await scratchFolder();
  const { code, stdout, stderr } = await new Program(settings, { cwd }).run('serve');
  expect({ code, stdout, files: readdirSync(cwd) }).toEqual({ code: 2, stdout: '', files: [] });
  return stderr;
}

describe('serve refuses to start', () => {
  test('naming every missing setting, and how to do without its channel', async () => {
    const said = await refusal({ SMTP_URL: ' ' });
    expect(namesIn(said).join(' ')).toBe(
      'DATABASE_URL SMTP_URL EMAIL_FROM MAP_LINK KANNEL_URL TEXT_FROM RECEIPTS_URL SIP_ACCOUNT',
    );
    for (const name of ['email', 'text', 'call'])
      expect(said).toContain(`add ${name} to CHANNELS_OFF`);
  });

  test('naming every wrong setting, and quoting none', async () => {
    const wrong = {
      DATABASE_URL: 'postgress://sos:hunter2@127.0.0.1/sos',
      HOST: 'hunter2:3000',
      PORT: '65536',
      WATCH_SOURCES: '10/8,hunter2',
      TRUSTED_PROXIES: 'true',
      LOG_LEVEL: 'hunter2',
      CHANNELS_OFF: 'email,hunter2',
      SMTP_URL: 'sos:hunter2@127.0.0.1',
      EMAIL_FROM: 'hunter2',
      MAP_LINK: 'https://maps.example/?key=hunter2&at={lat}',
      KANNEL_URL: '127.0.0.1:13013/cgi-bin/sendsms?password=hunter2',
      TEXT_FROM: 'hunter2\nSOS',
      RECEIPTS_URL: 'hunter2',
      SIP_ACCOUNT: 'hunter2@127.0.0.1',
      PUSH_RELAY_URL: 'ftp://127.0.0.1/hunter2',
      PUSH_RELAY_SECRET: 'hunter2',
      LOCATOR_URL: 'hunter2',
      GEOCODER_URL: 'hunter2',
    };
    const said = await refusal(wrong);
    expect(namesIn(said)).toEqual(Object.keys(wrong));
    expect(said).not.toContain('hunter2');
  });

  test('when a setting would leave it unable to do its job', async () => {
    const said = await refusal({
      DATABASE_URL: 'sos.sqlite',
      CHANNELS_OFF: 'Email text',
      WATCH_SOURCES: '192.0.2.0/24',
      SIP_ACCOUNT: 'sip:sos@127.0.0.1',
      PATH: await scratchFolder(),
      PUSH_RELAY_SECRET: RELAY_SECRET,
    });
    expect(said).toContain('WATCH_HOST is not set');
    expect(said).toContain('not installed: baresip, espeak-ng, sox');
    expect(said).toContain('PUSH_RELAY_URL is not set');
    expect(said).not.toMatch(/SMTP_URL|KANNEL_URL|MAP_LINK/);
  });

  test('on a database that cannot be reached, without quoting its password', async () => {
    const DATABASE_URL = `postgres://sos:hunter2@127.0.0.1:${await freePort()}/sos`;
    const { code, output } = await new Program({ ...ALL_OFF, DATABASE_URL }).run('serve');
    expect(code).toBe(1);
    expect(output).toContain('The database in DATABASE_URL cannot be reached');
    expect(output).not.toContain('hunter2');
  });

  test('on a database in memory', async () => {
    expect(await refusal({ ...ALL_OFF, DATABASE_URL: ':memory:' })).toMatch(
      /DATABASE_URL.*:memory:/,
    );
  });
});

test('serve has the channels that are set up, and loads nothing of the stand-in', async () => {
  const [{ url }, coverage] = [await startStub(), await scratchFolder()];
  const world = await startServedWorld({
    CHANNELS_OFF: 'call',
    KANNEL_URL: url,
    TEXT_FROM: 'FamilySOS',
    RECEIPTS_URL: url,
    MAP_LINK: 'none',
    NODE_V8_COVERAGE: coverage,
  });
  const anna = await world.signIn('Anna');
  expect(await anna.get('channels')).toMatchObject({ push: false, sms: true, voice: false });
  expect(world.server.output()).toContain('Calls are off');
  expect((await send('GET', `${world.url}/stand-in/outbox`)).status).toBe(404);

  await world.server.stop();
  const loaded = readdirSync(coverage)
    .flatMap(file => JSON.parse(readFileSync(join(coverage, file), 'utf8')).result)
    .map(script => script.url);
  expect(loaded).toContainEqual(expect.stringContaining('/backend/dist/'));
  expect(loaded).not.toContainEqual(expect.stringContaining('/stand-in/dist/'));
});

test('a settings file is read, and the environment wins over it', async () => {
  const cwd = await scratchFolder();
  writeFileSync(join(cwd, 'sos.env'), '# The database\nDATABASE_URL="from #file.sqlite"\n');
  const list = (program: Program, file = 'sos.env') =>
    program.run('--settings', file, 'watch', 'list');
  const program = new Program({}, { cwd });
  expect((await list(program)).stderr).toContain('from #file.sqlite');
  expect((await list(program.with({ DATABASE_URL: 'env.sqlite' }))).stderr).toContain('env.sqlite');
  expect(await list(program, 'none.env')).toMatchObject({
    code: 2,
    stderr: expect.stringContaining('none.env'),
  });
});

test.each([
  ['a byte order mark', '\uFEFFDATABASE_URL=my.sqlite\r\n', '/my.sqlite. Check'],
  ['a line of spaces', 'PORT=1\n  \nDATABASE_URL=my.sqlite\n', '/my.sqlite. Check'],
  ['an indented comment', 'PORT=1\n  # ours\nexport DATABASE_URL = my.sqlite', '/my.sqlite. Check'],
  ['a misspelt name', 'DATABASE_URL=my.sqlite\nWATCH_SOURCE=loopback', 'WATCH_SOURCE, in the'],
])('no setting is lost from a file with %s', async (_, content, said) => {
  const cwd = await scratchFolder();
  writeFileSync(join(cwd, 'sos.env'), content);
  const { stderr } = await new Program({}, { cwd }).run('--settings', 'sos.env', 'watch', 'list');
  expect(stderr).toContain(said);
});

test("the operator's guide covers each command and setting in the help", async () => {
  const guide = readFileSync(join(ROOT, 'docs/operating.md'), 'utf8');
  const program = new Program({});
  const help = async (...command: string[]) => (await program.run(...command, '--help')).stdout;
  const commandsIn = (text: string) =>
    text.split('Commands:')[1].match(/(?<=^ {2})(?!help|family)\w+/gm);

  const settings = namesIn(await help('serve'));
  expect(settings).toContain('SMTP_URL');
  for (const name of settings) expect(guide).toContain(`\`${name}\``);
  for (const name of commandsIn(await help())) expect(guide).toContain(`family-sos ${name}`);
  for (const name of commandsIn(await help('watch'))) expect(guide).toContain(`watch ${name}`);
});

test.each([[[]], [['srve']], [['watch', 'plan', '990012345000019', 'paid']], [['backup']]])(
  'the wrong command %j exits with 2',
  async args => {
    const { code, stderr } = await new Program({}).run(...args);
    expect(code).toBe(2);
    expect(stderr).toContain('--help');
  },
);
