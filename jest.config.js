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

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/app/jestSetup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${packagesToTransform.join('|')})/)`],
};

module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'ios', testPathIgnorePatterns: ['\\.android\\.test\\.'] },
    // Android repeats only the tests of the phone adapters and of navigation, which open every route.
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
      roots: ['<rootDir>/src/navigation', '<rootDir>/src/platform/native'],
    },
  ],
  // The default, one less than the core count, would leave half of a 2-core machine idle.
  maxWorkers: 2,
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 120_000,
};
