// The checks that .ci/run adds to `npm test`. They need the Debian packages that it installs.
import { setUpPreview, setUpServer } from './setup.js';
import { CORES, runStages } from './stages.js';

// With both builds current, no stage (not even `npm pack`) rewrites what another is reading.
setUpServer();
setUpPreview();
await runStages([
  { title: 'Real SMTP, Kannel and SIP peers', cores: 2, command: 'npm run --silent test:peers' },
  {
    title: 'The browser, and the generated native configuration',
    cores: 2,
    command: 'npm run --silent test:browser',
  },
  {
    title: 'Installs from a tarball and from a git URL',
    cores: 2,
    command: 'npm run --silent test:install',
  },
  { title: 'A short chaos run', cores: 2, command: 'npm run --silent chaos -- --short' },
  {
    title: 'The iOS and Android bundles',
    cores: 2,
    command: 'npm run --silent export:native -w app -- --max-workers 2',
  },
  {
    title: "The server's tests on PostgreSQL",
    cores: CORES,
    command: `node test/support/with-postgres.js npm run --silent test:server -- --maxWorkers=${CORES}`,
  },
]);
