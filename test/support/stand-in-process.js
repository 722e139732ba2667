import { join } from 'node:path';
import { startChild } from './child.js';
import { World } from './world.js';

const ADDRESSES = /Controls +(\S+)\/stand-in[^]*Watches +tcp:\S+:(\d+)\n/;

/** The command that runs `family-sos` from the build under the repository's `root`. */
export const programIn = root => [process.execPath, join(root, 'program/dist/main.js')];

/** Runs a command that starts the stand-in, and resolves when it has printed its addresses. */
export async function spawnStandIn(command, env, cwd) {
  const child = startChild(command, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', WATCH_PORT: '0', ...env },
    cwd,
  });
  const [, url, watchPort] = await child.printed(ADDRESSES);
  return { ...child, url, watchPort: Number(watchPort) };
}

/** A world whose stand-in is a child process, from the build under the repository's `root`. */
export function spawnWorld(root, { databaseUrl = ':memory:', preview = false } = {}) {
  const command = [...programIn(root), 'demo', ...(preview ? [] : ['--no-preview'])];
  return World.start(({ port = 0, watchPort = 0 }) =>
    spawnStandIn(command, {
      DATABASE_URL: databaseUrl,
      PORT: `${port}`,
      WATCH_PORT: `${watchPort}`,
    }),
  );
}
