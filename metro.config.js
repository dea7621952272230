const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const inside = folder =>
  new RegExp(`^${path.join(__dirname, folder, '/').replace(/\W/g, '\\$&')}`);

// We import react-hook-form and its yup resolver requires it, which would bundle both builds.
function resolveRequest(context, name, platform) {
  const isESMImport = context.isESMImport || name === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Importing from these stops the bundle, even for JSON, which source maps leave out.
    blockList: ['build', 'dev', 'test'].map(inside),
    resolveRequest,
  },
});
