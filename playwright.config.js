const { launchOptions } = require('./tools/webBuild');

module.exports = {
  testDir: '__tests__/browser',
  testMatch: '*.spec.js',
  reporter: 'list',
  // Each worker would build the app, and Vite allows one build at a time.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    serviceWorkers: 'block',
    actionTimeout: 15_000,
  },
};
