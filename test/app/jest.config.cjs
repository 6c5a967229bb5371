// These packages publish JSX, Flow or ES modules, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.spec.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/jestSetup.js'],
  transform: {
    '\\.(js|jsx|ts|tsx)$': ['babel-jest', { presets: ['module:@react-native/babel-preset'] }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  fakeTimers: { enableGlobally: true },
  // React Native loads its modules lazily, so the first test also pays for transforming them.
  testTimeout: 300_000,
};
