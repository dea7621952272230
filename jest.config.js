const ESM_PACKAGES = [
  '(jest-)?react-native[\\w-]*',
  '@react-native[\\w-]*',
  '@react-navigation',
  '@dr\\.pogodin',
  '@exodus',
  '@legendapp',
  '@noble',
  '@reduxjs',
  '@hookform',
  'dinero\\.js',
  'image-dimensions',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  testMatch: ['**/*.test.{ts,tsx,js}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testTimeout: 120_000,
};
