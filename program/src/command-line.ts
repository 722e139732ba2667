import { readFileSync } from 'node:fs';
import { PLAN_STATUSES, readImei } from '@family-sos/contract';
import { Argument, Command } from 'commander';
import { UsageError } from './failure.js';
import { CHANNEL_NAMES, DEMO, SERVE_SECTIONS, type ChannelName } from './settings/catalogue.js';
import { Settings, type Specs } from './settings/settings.js';

const OVERVIEW = `
Settings are environment variables. "family-sos serve --help" lists them.
Exit codes: 0 done, 1 failed, 2 the command or a setting is wrong.

Examples:
  family-sos demo
  family-sos --settings /etc/family-sos.env serve
  family-sos --settings /etc/family-sos.env watch register 990012345000019
  family-sos --settings /etc/family-sos.env test call +447700900123`;

const IMEI = ['<imei...>', "the watch's 15 digits"] as const;
const LABEL = ['--label <file>', 'the new PNG file to write (default: watch-<imei>.png)'] as const;

function settingsHelp(sections: Record<string, Specs>): string {
  const lines = Object.entries(sections).flatMap(([title, specs]) => [
    `\n${title}:`,
    ...Object.entries(specs).map(([name, { desc }]) => `  ${name.padEnd(19)}${desc}`),
  ]);
  return lines.join('\n');
}

/** Takes several words, since a label prints an IMEI with spaces. */
function imeiOf(...words: string[]): string {
  const reading = readImei(words.join(''));
  if (reading.problem !== undefined) throw new UsageError(reading.problem);
  return reading.value;
}

function addWatchCommands(watch: Command, settings: () => Settings): void {
  const commands = () => import('./commands/watches.js');
  const labelling =
    (name: 'register' | 'relabel') =>
    async (words: string[], { label }: { label?: string }) =>
      (await commands())[name](settings(), imeiOf(...words), label);

  watch
    .command('register')
    .description('let a watch connect, print its pairing code and write its QR label')
    .argument(...IMEI)
    .option(...LABEL)
    .action(labelling('register'));
  watch
    .command('relabel')
    .description('replace a lost pairing code and label; a paired watch stays paired')
    .argument(...IMEI)
    .option(...LABEL)
    .action(labelling('relabel'));
  watch
    .command('plan')
    .description("set a watch's service plan, and tell its family")
    .usage(`<imei> ${PLAN_STATUSES.join('|')}`)
    .argument('<imei and plan...>', `${IMEI[1]}, then active, or lapsed to pause its alerts`)
    .action(async (words: string[], _, command: Command) => {
      const typed = words.pop()?.toLowerCase();
      const status =
        PLAN_STATUSES.find(plan => plan === typed) ??
        command.error(`error: end with the plan: ${PLAN_STATUSES.join(' or ')}`);
      await (await commands()).setPlan(settings(), imeiOf(...words), status);
    });
  watch
    .command('list')
    .description('list the registered watches, and when each was last heard')
    .action(async () => (await commands()).list(settings()));
  watch
    .command('remove')
    .description('forget a watch that is not paired')
    .argument(...IMEI)
    .action(async (words: string[]) => (await commands()).remove(settings(), imeiOf(...words)));
}

/** Each command is loaded only when it runs: help is instant, and `serve` has no stand-in in it. */
export function commandLine(): Command {
  const manifest = readFileSync(new URL('../../package.json', import.meta.url), 'utf8');
  const program = new Command('family-sos')
    .description('The server for the family of someone who wears an SOS watch.')
    .version((JSON.parse(manifest) as { version: string }).version)
    .option('--settings <file>', 'read NAME=value lines from this file; the environment wins')
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help to see what is expected.')
    .addHelpText('after', OVERVIEW)
    .exitOverride();
  const settings = () => new Settings(program.opts<{ settings?: string }>().settings);

  program
    .command('serve')
    .description('run the server, with real email, texts and calls')
    .addHelpText('after', settingsHelp(SERVE_SECTIONS))
    .action(async () => (await import('./commands/serve.js')).serve(settings()));
  program
    .command('demo')
    .description('try it with a pretend watch, phones, texts and calls')
    .option('--no-preview', "leave out the app's browser preview")
    .addHelpText('after', settingsHelp({ Settings: DEMO }))
    .action(async (options: { preview: boolean }) =>
      (await import('./commands/demo.js')).demo(settings(), options),
    );
  addWatchCommands(
    program.command('watch').description('register, relabel, list or remove watches; set plans'),
    settings,
  );
  program
    .command('status')
    .description('list the channels, and the watches that need attention; exit with 1 if any does')
    .action(async () => (await import('./commands/status.js')).status(settings()));
  program
    .command('test')
    .description('send a real test email, text or call')
    .addArgument(new Argument('<channel>', 'the channel to try').choices(CHANNEL_NAMES))
    .argument('<to...>', 'an email address, or a phone number with its country code')
    .action(async (channel: ChannelName, to: string[]) =>
      (await import('./commands/test-message.js')).testChannel(settings(), channel, to.join(' ')),
    );
  program
    .command('backup')
    .description('copy the SQLite database, even while it is being served')
    .argument('<file>', 'the copy, which must not exist yet')
    .action(async (file: string) =>
      (await import('./commands/backup.js')).backup(settings(), file),
    );
  return program;
}
