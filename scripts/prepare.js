// npm runs this before it packs the project, which it also does to install it from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build, install, ROOT, setUpPreview } from './setup.js';

const config = name => process.env[`npm_config_${name}`];
const real = path => path && existsSync(path) && realpathSync(path);

const here = real(ROOT);
const isGlobal = config('global') === 'true' || config('location') === 'global';
const isNpmsClone = here.startsWith(real(config('cache')) + sep);

/** npm also runs this after a plain install in a checkout, whose own scripts build what they need. */
const isOwnInstall =
  ['ci', 'install'].includes(process.env.npm_command) &&
  real(config('local_prefix')) === here &&
  (isNpmsClone || !isGlobal);

/**
 * For a global install from git, npm passes --global on to the install in its temporary clone. That
 * puts a link to the clone where the package belongs, and npm would report success and leave it.
 */
function undoGlobalLink() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const target = join(config('global_prefix'), lib, 'node_modules', process.env.npm_package_name);
  if (real(target) !== here) return;
  unlinkSync(target);
  mkdirSync(target);
}

if (!isOwnInstall) {
  if (isGlobal && isNpmsClone) undoGlobalLink();
  // These describe where the package is going. The build happens here.
  for (const name of ['global', 'location', 'dry_run']) delete process.env[`npm_config_${name}`];
  install('--ignore-scripts');
  build();
  setUpPreview();
}
