import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startChild } from '../support/child.js';

/** What the npm and the test runner around these tests have set, and a user's shell has not. */
const INHERITED = /^(npm_(?!config_)|npm_config_local_prefix|NODE_ENV|INIT_CWD)/;

/** Returns what the command printed, and throws if it fails. */
export async function run(cwd, ...command) {
  const own = Object.entries(process.env).filter(([name]) => !INHERITED.test(name));
  const env = {
    ...Object.fromEntries(own),
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
  };
  const { code, stdout, output } = await startChild(command, { env, cwd }).ended;
  if (code !== 0) throw new Error(`${command.join(' ')} ended with ${code}:\n${output}`);
  return stdout.trim();
}

/** The git URL of a new repository in `folder`, which holds `tree` as it is now. */
export async function snapshot(tree, folder) {
  const repository = join(folder, 'source.git');
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  const git = ['git', ...identity, '--git-dir', repository, '--work-tree', tree];
  await run(folder, 'git', 'init', '--bare', repository);
  await run(tree, ...git, 'add', '--all');
  await run(tree, ...git, 'commit', '--no-gpg-sign', '--no-verify', '--message', 'Snapshot');
  return `git+${pathToFileURL(repository)}`;
}
