import { spawn } from 'node:child_process';

/** Starts a command with exactly this environment. `ended` resolves with its code and output. */
export function startChild([command, ...args], { env, cwd } = {}) {
  const child = spawn(command, args, { env, cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  const said = { stdout: '', stderr: '', output: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', data => {
      said[name] += data;
      said.output += data;
    });
  }
  const ended = new Promise((resolve, reject) => {
    child.on('error', reject).on('close', code => resolve({ code, ...said }));
  });
  const end = signal => async () => {
    child.kill(signal);
    return (await ended).code;
  };
  return {
    pid: child.pid,
    ended,
    output: () => said.output,
    /** Resolves with the match, and rejects if the command ends first. */
    printed: pattern =>
      new Promise((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(said.stdout);
          if (!match) return;
          child.stdout.off('data', look);
          resolve(match);
        };
        child.stdout.on('data', look);
        look();
        ended.then(
          ({ code }) => reject(new Error(`It ended with ${code}:\n${said.output}`)),
          reject,
        );
      }),
    /** These two resolve with the exit code. */
    stop: end('SIGTERM'),
    kill: end('SIGKILL'),
  };
}
