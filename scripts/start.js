import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, setUpPreview, setUpServer } from './setup.js';

setUpServer();
setUpPreview();

if (!process.env.DATABASE_URL) {
  mkdirSync(join(ROOT, 'data'), { recursive: true });
  process.env.DATABASE_URL = join(ROOT, 'data', 'stand-in.sqlite');
}
process.argv.push('--preview', join(ROOT, 'app', 'dist'));
await import('../stand-in/dist/main.js');
