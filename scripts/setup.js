// Runs before anything is installed, so it imports nothing but Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const PREVIEW_SOURCES = ['app', 'contract/src', 'package-lock.json'];
const NOT_SOURCE = /^(\..*|node_modules|dist.*|ios|android|test|coverage)$/;

/** The output of `npm pack` is the tarball's name, and scripts read it. */
const progress = process.env.npm_lifecycle_event === 'prepare' ? process.stderr : process.stdout;

/** Runs npm in the repository's root, and ends this process if it fails. */
export function npm(title, ...args) {
  progress.write(`\n== ${title}\n`);
  const { status, error } = spawnSync('npm', args, {
    cwd: ROOT,
    stdio: ['inherit', progress, 'inherit'],
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  process.stderr.write(`\n"npm ${args.join(' ')}" failed. ${error?.message ?? ''}\n`);
  process.exit(status ?? 1);
}

function packagesIn(lockFile) {
  return JSON.parse(readFileSync(lockFile, 'utf8')).packages;
}

/** Whether each package that the lock file requires is installed under `root` at its version. */
export function isInstalled(root) {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' ||
      (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

/** A folder's own time counts, since it is all that shows a deleted file. */
function lastChange(path, countFolder = false) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const inside = readdirSync(path)
    .filter(name => !NOT_SOURCE.test(name))
    .map(name => lastChange(join(path, name), true));
  return Math.max(countFolder ? stats.mtimeMs : 0, ...inside);
}

export function isPreviewCurrent(root) {
  const page = join(root, 'app/dist/index.html');
  if (!existsSync(page)) return false;
  return PREVIEW_SOURCES.every(source => lastChange(join(root, source)) <= statSync(page).mtimeMs);
}

/** It does not after an install without scripts, or a change of Node version. */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['-e', probe], { cwd: ROOT }).status === 0;
}

/** Whether React Native takes this version of Node. `engines` in package.json says the same. */
export function isSupportedNode(version) {
  const [major] = version.split('.');
  const oldest = { 20: '20.19.4', 22: '22.13.0' }[major] ?? '24.3.0';
  return version.localeCompare(oldest, 'en', { numeric: true }) >= 0;
}

export function install(...options) {
  if (!isSupportedNode(process.versions.node)) {
    process.stderr.write(
      `This needs Node 20 from 20.19.4, 22 from 22.13, or 24.3 or later. You have ${process.version}.\n`,
    );
    process.exit(1);
  }
  if (!isInstalled(ROOT)) {
    const command = existsSync(join(ROOT, 'node_modules')) ? 'install' : 'ci';
    npm('Installing packages, which can take a few minutes', command, '--include=dev', ...options);
  }
}

export function build() {
  npm('Building the server', 'run', '--silent', 'build');
}

/** Installs and builds what the server needs, where that is missing or stale. */
export function setUpServer() {
  install();
  if (!sqliteLoads()) {
    npm('Building SQLite', 'rebuild', 'better-sqlite3', '--ignore-scripts=false');
  }
  build();
}

export function setUpPreview() {
  if (isPreviewCurrent(ROOT)) return;
  // The export needs nothing from Expo's servers.
  Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
  npm("Building the app's browser preview", 'run', 'export:web', '-w', 'app');
}

/** Runs `family-sos` in this process, so that signals reach it. */
export async function runProgram(...args) {
  process.argv.splice(2, 0, ...args);
  await import('../program/dist/main.js');
}
