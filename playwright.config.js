const { launchOptions } = require('./tools/webBuild');

module.exports = {
  testDir: '__tests__/browser',
  testMatch: '*.spec.js',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
  },
};
