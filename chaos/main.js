import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command, Option } from 'commander';
import { Dice } from './dice.js';
import { runChaos } from './run.js';
import { Violation } from './scene.js';

const ENGINES = ['sqlite', 'postgres'];

/** A run goes on until it has seen all of `atLeast`, so that no check passes by never applying. */
const size = (families, alarms, kills) => ({
  families,
  atLeast: {
    'alarms answered': alarms,
    SIGKILLs: kills,
    'claims during a call': alarms / 10,
    'escalations to every contact': alarms / 20,
    'claims by the key 1': alarms / 20,
  },
});

const FIGURES = [
  'SIGKILLs',
  'database restarts',
  'alarms answered',
  'alarms repeated by the watch',
  'claims',
  'claims during a call',
  'presses of 1 by members',
  'claims by the key 1',
  'escalations to every contact',
  'escalations that a contact answered',
  'pushes',
  'texts',
  'calls',
  'calls to members',
  'duplicate alarms',
  'duplicate pushes',
  'duplicate texts',
  'duplicate calls',
  'requests answered with 5xx',
  'slowest hang-up after a claim, ms',
  'seconds',
];

const options = new Command('chaos')
  .description('Raises alarms while servers are killed, and checks what everyone outside saw.')
  .option('--short', 'a run of about a minute')
  .option('--seed <seed>', 'repeats the choices of an earlier run', String(randomInt(1e9)))
  .addOption(new Option('--engine <engine>', 'one engine, not both').choices(ENGINES))
  .parse()
  .opts();

// Unlike a signal's default, an exit takes PostgreSQL with it.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const engines = options.engine ? [options.engine] : ENGINES;
const folder = mkdtempSync(join(tmpdir(), 'family-sos-chaos-'));
console.log(`Seed ${options.seed}`);
const scenes = await Promise.all(
  engines.map(engine =>
    runChaos({
      engine,
      size: options.short ? size(20, 40, 6) : size(50, 1000, 50),
      dice: new Dice(options.seed).for(engine),
      folder: join(folder, engine),
    }),
  ),
);

const row = figure =>
  Object.fromEntries(scenes.map((scene, index) => [engines[index], scene.total(figure)]));
console.table(Object.fromEntries(FIGURES.map(figure => [figure, row(figure)])));

const failures = scenes.flatMap(({ violations }, index) =>
  violations.map(
    error => `${engines[index]}: ${error instanceof Violation ? error.message : error.stack}`,
  ),
);
if (failures.length === 0) {
  console.log(`No violation. Seed ${options.seed}`);
  rmSync(folder, { recursive: true });
} else {
  console.error(`${failures.join('\n')}\nFAILED. Seed ${options.seed}. The logs are in ${folder}`);
  process.exitCode = 1;
}
