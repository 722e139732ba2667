module.exports = {
  projects: ['ios', 'android'].map(platform => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  })),
  // Each worker also runs a stand-in.
  maxWorkers: 2,
  testTimeout: 90_000,
};
