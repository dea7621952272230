module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
  env: {
    // Logs on a phone can be read by anyone with a cable.
    production: { plugins: ['transform-remove-console'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
