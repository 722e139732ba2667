import { setUpServer } from './setup.js';

setUpServer();
await import('../stand-in/dist/main.js');
