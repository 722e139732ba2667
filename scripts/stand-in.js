import { runProgram, setUpServer } from './setup.js';

setUpServer();
process.env.DATABASE_URL ||= ':memory:';
await runProgram('demo', '--no-preview');
