import { runProgram, setUpPreview, setUpServer } from './setup.js';

setUpServer();
setUpPreview();
await runProgram('demo');
