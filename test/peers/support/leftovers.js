import { readdirSync, readFileSync } from 'node:fs';
import { onTestFinished, vi } from 'vitest';
import { scratchFolder } from '../../support/databases.js';

function isStartedWith(pid, variable) {
  try {
    return readFileSync(`/proc/${pid}/environ`, 'latin1').split('\0').includes(variable);
  } catch {
    return false;
  }
}

/** The files in a temporary folder, and the processes that were given it as their TMPDIR. */
export const leftoversIn = folder => [
  ...readdirSync(folder),
  ...readdirSync('/proc').filter(
    pid => /^\d+$/.test(pid) && isStartedWith(pid, `TMPDIR=${folder}`),
  ),
];

/** Gives the calls that this process places a TMPDIR of their own, until the test ends. */
export async function watchLeftovers() {
  const folder = await scratchFolder();
  vi.stubEnv('TMPDIR', folder);
  onTestFinished(() => vi.unstubAllEnvs());
  return () => leftoversIn(folder);
}
