const packagesToTransform = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'marked',
  'github-slugger',
  '@jsamr',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'redux-remember',
  'adhan',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/app/jestSetup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${packagesToTransform.join('|')})/)`],
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 120_000,
};
