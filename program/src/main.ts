#!/usr/bin/env node
import { CommanderError } from 'commander';
import { commandLine } from './command-line.js';
import { EXIT, explain, UsageError } from './failure.js';

async function run(): Promise<number> {
  try {
    await commandLine().parseAsync();
    return 0;
  } catch (error) {
    // Commander has printed its own help or complaint.
    if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : EXIT.usage;
    process.stderr.write(`family-sos: ${explain(error)}\n`);
    return error instanceof UsageError ? EXIT.usage : EXIT.failed;
  }
}

const exitCode = await run();
// A socket to a stalled peer must not keep a finished command alive, and its output must get out.
for (const stream of [process.stdout, process.stderr]) {
  await new Promise(flushed => stream.write('', flushed));
}
process.exit(exitCode);
