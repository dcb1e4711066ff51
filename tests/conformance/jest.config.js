const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/conformance/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
};
