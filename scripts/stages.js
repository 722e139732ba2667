import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './setup.js';

/** Each worker loads the whole product, so more than this many gain little. */
export const CORES = Math.min(availableParallelism(), 8);

const onWindows = process.platform === 'win32';

/** Ends a stage and everything that it started. */
function stop(child) {
  try {
    process.kill(onWindows ? child.pid : -child.pid);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/** Prints the stage's output in one piece when it ends, and resolves with whether it passed. */
async function runStage({ title, command }, logFile, signal) {
  console.log(`== Started: ${title}. Follow it in ${logFile}`);
  const startedAt = Date.now();
  const log = openSync(logFile, 'w');
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    detached: !onWindows,
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const stopChild = () => stop(child);
  signal.addEventListener('abort', stopChild);
  const [code] = await once(child, 'exit');
  signal.removeEventListener('abort', stopChild);
  stopChild();

  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`\n== ${code === 0 ? 'Passed' : 'FAILED'}: ${title} (${seconds} s)`);
  console.log(readFileSync(logFile, 'utf8'));
  return code === 0;
}

/**
 * Runs stages `{title, cores, command}` side by side, and fails this process if any fails. A stage
 * starts only when its cores are free, since tests with real time limits must not be starved.
 */
export async function runStages(stages) {
  const logs = mkdtempSync(join(tmpdir(), 'family-sos-stages-'));
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.once(name, () => interruption.abort());

  const waiting = new Set(stages);
  const running = new Set();
  const passed = new Set();
  let freeCores = CORES;
  do {
    for (const stage of waiting) {
      if (interruption.signal.aborted || (stage.cores > freeCores && running.size > 0)) continue;
      waiting.delete(stage);
      freeCores -= stage.cores;
      const logFile = join(logs, `${stages.indexOf(stage) + 1}.log`);
      const run = runStage(stage, logFile, interruption.signal).then(hasPassed => {
        if (hasPassed) passed.add(stage);
        freeCores += stage.cores;
        running.delete(run);
      });
      running.add(run);
    }
    await Promise.race(running);
  } while (running.size > 0 || (waiting.size > 0 && !interruption.signal.aborted));

  rmSync(logs, { recursive: true });
  for (const { title } of stages.filter(stage => !passed.has(stage))) {
    console.error(`Did not pass: ${title}`);
    process.exitCode = 1;
  }
}
