const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    'node_modules/react-native-reanimated/plugin/',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // The first test of a file also loads every screen.
  testTimeout: 120_000,
};
