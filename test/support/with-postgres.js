// Runs the command in its arguments with TEST_DATABASE_URL naming a throwaway cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres-cluster.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await startPostgres({ fsync: false });
try {
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.close();
}
