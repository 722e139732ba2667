import { npm, setUpServer } from './setup.js';

setUpServer();
npm('Lint', 'run', '--silent', 'lint');
npm("The app's types", 'run', '--silent', 'typecheck', '-w', 'app');
npm("The server's tests", 'run', '--silent', 'test:server');
npm("The app's tests", 'test', '--silent', '-w', 'app');
