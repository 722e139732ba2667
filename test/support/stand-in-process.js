import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { World } from './world.js';

const ADDRESSES = /Controls +(\S+)\/stand-in[^]*Watches +tcp:\S+:(\d+)\n/;

/** Runs a command that starts the stand-in, and resolves when it has printed its addresses. */
export async function spawnStandIn(args, env) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', WATCH_PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = new Promise(resolve => child.on('close', resolve));
  let output = '';
  const [, url, watchPort] = await new Promise((resolve, reject) => {
    const read = data => {
      output += data;
      const printed = ADDRESSES.exec(output);
      if (printed) resolve(printed);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('error', reject);
    exited.then(code => reject(new Error(`The stand-in ended with ${code}:\n${output}`)));
  });
  const end = signal => () => {
    child.kill(signal);
    return exited;
  };
  return {
    url,
    watchPort: Number(watchPort),
    output: () => output,
    stop: end('SIGTERM'),
    kill: end('SIGKILL'),
  };
}

/** A world whose stand-in is a child process, from the build under the repository's `root`. */
export function spawnWorld(root, { databaseUrl = ':memory:', preview = false } = {}) {
  const args = [join(root, 'stand-in/dist/main.js')];
  if (preview) args.push('--preview', join(root, 'app/dist'));
  return World.start(({ port = 0, watchPort = 0 }) =>
    spawnStandIn(args, { DATABASE_URL: databaseUrl, PORT: `${port}`, WATCH_PORT: `${watchPort}` }),
  );
}
