const { createHash } = require('node:crypto');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's cache does not notice an inlined value changing, so a removed key would still ship.
const cacheVersion = createHash('sha256')
  .update(JSON.stringify(require('./buildVariables.json').map(name => process.env[name])))
  .digest('hex');

// The native projects already hold the icon font, and the package's main entry would add it again.
const ICONS = '@react-native-vector-icons/material-design-icons';
const resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === ICONS ? `${ICONS}/static` : name, platform);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion,
  resolver: { resolveRequest },
});
