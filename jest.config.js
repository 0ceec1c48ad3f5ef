const COMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'cheap-ruler',
  'immer',
  'minisearch',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

// What differs between the platforms: storage, location, timers, and the acceptance checks.
const ON_BOTH = '{checks,finding,saving,storageV*,weakLink}';

const project = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  testMatch: [`<rootDir>/__tests__/**/${tests}.test.js`],
  // A global is slow to reach from inside Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${COMPILED.join('|')})/)`],
});

module.exports = {
  projects: [project('ios', '*'), project('android', ON_BOTH)],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
