import { setUpServer } from './setup.js';
import { CORES, runStages } from './stages.js';

/** On a larger machine, one core is left for lint and types. */
const appWorkers = Math.max(2, CORES - 1);

setUpServer();
await runStages([
  { title: 'Lint', cores: 1, command: 'npm run --silent lint' },
  {
    title: "The app's tests",
    cores: appWorkers,
    command: `npm test --silent -w app -- --maxWorkers=${appWorkers}`,
  },
  { title: "The app's types", cores: 1, command: 'npm run --silent typecheck -w app' },
  {
    title: "The server's tests",
    cores: CORES,
    command: `npm run --silent test:server -- --maxWorkers=${CORES}`,
  },
]);
