// npm runs this before it packs the project, which it also does to install it from a git URL.
import { realpathSync } from 'node:fs';
import { build, install, ROOT, setUpPreview } from './setup.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;

// npm also runs it after a plain install in a checkout, whose own scripts build what they need.
const isOwnInstall =
  ['ci', 'install'].includes(command) && realpathSync(project) === realpathSync(ROOT);

if (!isOwnInstall) {
  // These describe where the package is going. The build happens here.
  for (const name of ['global', 'location', 'dry_run']) delete process.env[`npm_config_${name}`];
  install('--ignore-scripts');
  build();
  setUpPreview();
}
