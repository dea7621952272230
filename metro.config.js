const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const inside = folder =>
  new RegExp(`^${path.join(__dirname, folder, '/').replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Importing from these stops the bundle, even for JSON, which source maps leave out.
  resolver: { blockList: ['build', 'dev', 'test'].map(inside) },
});
