const ESM_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@swan-io',
  '@bugsnag',
  '@reduxjs',
  'victory-native',
  'd3-',
  'internmap',
  'uuid',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/dev/jest/environment.js',
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(otf|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};
