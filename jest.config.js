const expoPreset = require('jest-expo/jest-preset');

const transformScript = expoPreset.transform['\\.[jt]sx?$'];

// Packages that publish ES modules or uncompiled source to React Native.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'immer',
  'internmap',
  'react-native',
  'react-redux',
  'standard-navigation',
];

// Tests of the layers that do not import React Native skip its set-up, which takes seconds.
const LOGIC_TESTS = '(src/(domain|formats|store)|test/store)/.*\\.test\\.ts$';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/hermes.ts', '<rootDir>/test/setup/console.ts'],
};

/** @type {import('jest').Config} */
module.exports = {
  // A screen test compiles React Native's modules on first use when the cache is cold.
  testTimeout: 60_000,
  // Lists every test, so that the numbered acceptance checks appear in the output.
  verbose: true,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testRegex: LOGIC_TESTS,
      transform: { '\\.m?[jt]sx?$': transformScript },
      transformIgnorePatterns: ['/node_modules/(?!(@formatjs|d3-|expo/virtual|internmap))'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: [LOGIC_TESTS],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': transformScript },
      transformIgnorePatterns: [
        `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        ...sharedConfig.setupFilesAfterEnv,
        '<rootDir>/test/setup/nativeModules.ts',
      ],
    },
  ],
};
