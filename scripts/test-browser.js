import { npm, setUpPreview, setUpServer } from './setup.js';

setUpServer();
setUpPreview();
npm(
  'Browser tests',
  'exec',
  '--',
  'vitest',
  'run',
  '--project',
  'browser',
  ...process.argv.slice(2),
);
