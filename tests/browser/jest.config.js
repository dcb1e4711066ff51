module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/browser'],
  globalSetup: '<rootDir>/tests/browser/startServer.mjs',
  globalTeardown: '<rootDir>/tests/browser/stopServer.mjs',
  maxWorkers: 1,
  testTimeout: 180_000,
};
