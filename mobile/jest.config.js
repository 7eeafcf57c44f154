const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs',
  'immer',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '\\.css$': '<rootDir>/testing/no-styles.js' },
  setupFilesAfterEnv: ['<rootDir>/testing/native-mocks.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
