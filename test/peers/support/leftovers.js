import { readdirSync, readFileSync, readlinkSync } from 'node:fs';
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

/** The IPv4 TCP ports on which the baresips among some leftovers listen. */
export function tcpPortsOf(leftovers) {
  const open = leftovers
    .filter(name => /^\d+$/.test(name))
    .filter(pid => isBaresip(pid))
    .flatMap(pid => readdirSync(`/proc/${pid}/fd`).map(fd => linkOf(`/proc/${pid}/fd/${fd}`)));
  const LISTENING = '0A';
  return readFileSync('/proc/net/tcp', 'latin1')
    .split('\n')
    .map(row => row.trim().split(/\s+/))
    .filter(row => row[3] === LISTENING && open.includes(`socket:[${row[9]}]`))
    .map(row => parseInt(row[1].split(':')[1], 16));
}

const isBaresip = pid => linkOf(`/proc/${pid}/exe`)?.endsWith('/baresip');

function linkOf(path) {
  try {
    return readlinkSync(path);
  } catch {
    return undefined;
  }
}

/** Gives the calls that this process places a TMPDIR of their own, until the test ends. */
export async function watchLeftovers() {
  const folder = await scratchFolder();
  vi.stubEnv('TMPDIR', folder);
  onTestFinished(() => vi.unstubAllEnvs());
  return () => leftoversIn(folder);
}
