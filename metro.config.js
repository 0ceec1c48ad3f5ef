const { createHash } = require('node:crypto');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's cache does not notice an inlined value changing, so a removed key would still ship.
const cacheVersion = createHash('sha256')
  .update(JSON.stringify(require('./buildVariables.json').map(name => process.env[name])))
  .digest('hex');

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion });
