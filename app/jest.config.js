const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { fileRunsOnAndroid } = require('./test/support/android-tests');

const TESTS = join(__dirname, 'test');

const androidFiles = readdirSync(TESTS, { recursive: true })
  .filter(name => name.endsWith('.test.js') && fileRunsOnAndroid(join(TESTS, name)))
  .map(name => `<rootDir>/test/${name}`);

const shared = {
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
};

module.exports = {
  projects: [
    { ...shared, preset: 'jest-expo/ios' },
    { ...shared, preset: 'jest-expo/android', testMatch: androidFiles },
  ],
  // Each worker also runs a stand-in.
  maxWorkers: 2,
  testTimeout: 90_000,
};
