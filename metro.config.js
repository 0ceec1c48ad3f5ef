const { createHash } = require('node:crypto');
const { globSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's cache does not notice an inlined value changing, so a removed key would still ship.
const cacheVersion = createHash('sha256')
  .update(JSON.stringify(require('./buildVariables.json').map(name => process.env[name])))
  .digest('hex');

// An inline require makes a call of each imported name, which the store's loops pay for.
const storeFiles = globSync('src/store/**/*.ts', { cwd: __dirname });
const blockList = Object.fromEntries(storeFiles.map(file => [join(__dirname, file), true]));
const getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: { blockList } },
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion,
  transformer: { getTransformOptions },
});
