import { cpSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT, scratchFolder } from '../support/index.js';
import { run, snapshot } from './shell.js';

/** A project with the real prepare script, whose whole build is to write one file. */
async function tinyProject() {
  const folder = await scratchFolder();
  const manifest = {
    name: 'tiny',
    version: '1.0.0',
    type: 'module',
    bin: 'built.js',
    scripts: { prepare: 'node prepare.js' },
  };
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest));
  cpSync(join(ROOT, 'scripts/prepare.js'), join(folder, 'prepare.js'));
  writeFileSync(
    join(folder, 'setup.js'),
    `import { writeFileSync } from 'node:fs';
     export const ROOT = import.meta.dirname, install = () => {}, setUpPreview = () => {};
     export const build = () => writeFileSync('built.js', '#!/usr/bin/env node\\nconsole.log("built")');`,
  );
  return folder;
}

test('an install in a checkout builds nothing', async () => {
  const project = await tinyProject();
  for (const command of ['install', 'ci']) await run(project, 'npm', command);
  expect(existsSync(join(project, 'built.js'))).toBe(false);
});

test.each([
  ['a git URL', async (project: string) => snapshot(project, await scratchFolder())],
  ['a checkout', () => '.'],
])('a global install from %s gives a command that runs', async (_name, sourceOf) => {
  const [project, prefix] = [await tinyProject(), await scratchFolder()];
  await run(project, 'npm', 'install', '--global', '--prefix', prefix, await sourceOf(project));
  expect(await run(prefix, join(prefix, 'bin/tiny'))).toBe('built');
});
