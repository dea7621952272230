module.exports = {
  presets: [
    // Naming the runtime's version lets files share Babel's helpers instead of copying them.
    ['module:@react-native/babel-preset', { enableBabelRuntime: '^7.25.0' }],
  ],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
  env: {
    // Logs on a phone can be read by anyone with a cable.
    production: { plugins: ['transform-remove-console'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
