import { parseArgs } from 'node:util';
import { readSettings } from '@family-sos/backend';
import { isLoopback } from './controls/guard.js';
import { startStandIn, type StandIn } from './start-stand-in.js';

const WHAT_TO_TRY = `Open the controls and choose "Set up the sample family". Then:
  1. Press SOS on the watch. Both phones show the alert; tap "I'm on it" on one, and resolve it.
  2. Press SOS again and skip 2 minutes. The contacts are texted, then called.
  3. Disconnect the watch and change the fall sensitivity. It is pending until the watch is back.
`;

function welcome({ url, watchHost, watchPort }: StandIn, hasPreview: boolean): string {
  return [
    '',
    'The Family SOS Alert stand-in is running. It sends no real email, push, text or call.',
    '',
    `  Controls  ${url}/stand-in`,
    ...(hasPreview ? [`  App       ${url}/`] : []),
    `  API       ${url}/api (described at /api-docs)`,
    `  Watches   tcp://${watchHost}:${watchPort}`,
    '',
    ...(isLoopback(watchHost) ? [] : ['The controls need loopback: use HOST=0.0.0.0 for both.\n']),
    ...(hasPreview ? [WHAT_TO_TRY] : []),
    'Stop it with Ctrl+C.',
    '',
  ].join('\n');
}

function explain(error: unknown): string {
  const { code, port, message } = error as Error & { code?: string; port?: number };
  return code === 'EADDRINUSE'
    ? `Port ${port} is in use. Choose other ports with PORT and WATCH_PORT.`
    : message;
}

try {
  const { preview } = parseArgs({ options: { preview: { type: 'string' } } }).values;
  const standIn = await startStandIn({
    ...readSettings(process.env),
    mapLink: process.env.MAP_LINK || undefined,
    previewDir: preview,
  });
  let closing: Promise<void> | undefined;
  // npm passes Ctrl+C on to a process that the terminal has signalled already.
  const stop = () => void (closing ??= standIn.close().finally(() => process.exit()));
  process.on('SIGINT', stop).on('SIGTERM', stop);
  process.stdout.write(welcome(standIn, preview !== undefined));
} catch (error) {
  process.stderr.write(`The stand-in could not start. ${explain(error)}\n`);
  process.exit(1);
}
