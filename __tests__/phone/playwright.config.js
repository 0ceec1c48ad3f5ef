const { PLATFORMS } = require('../../tools/releaseBundle');
const { launchOptions } = require('../../tools/webBuild');

// Playwright only runs the tours, and has Chromium ink their pictures. The app runs in Node.
module.exports = {
  testMatch: '*.spec.js',
  globalSetup: '../../tools/phone/bundles.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: '100%',
  timeout: 300_000,
  use: { launchOptions, deviceScaleFactor: 2 },
  projects: PLATFORMS.map(os => ({ name: os, use: { os } })),
};
