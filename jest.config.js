const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { filesUnder } = require('./scripts/support/stamps');
const { hasAndroidTests, hasIosTests } = require('./tests/support/jest/platformTags');

const FAKES = path.join(__dirname, 'tests/fakes');

// tests/fakes/NAME.js takes the place of the package NAME.
const fakes = Object.fromEntries(
  fs
    .readdirSync(FAKES, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => [`^${file.slice(0, -3).replaceAll(path.sep, '/')}$`, path.join(FAKES, file)]),
);

const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'reanimated-color-picker',
];

const shared = {
  roots: ['<rootDir>/tests'],
  // Globals are slow to reach from a test, and pixel loops call this one.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    `/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/@react-native/jest-preset/jest/react-native-env',
    '<rootDir>/generated/(?!models)',
    '<rootDir>/tests/support/jest/',
  ],
};

const compiledFor = (platform) => ({
  '\\.[jt]sx?$': ['<rootDir>/tests/support/jest/transformer.js', { platform }],
});

const PHONE_TESTS = filesUnder('tests/phone')
  .filter((file) => file.endsWith('.test.js'))
  .map((file) => file.replaceAll(path.sep, '/'));

const phone = (platform, hasTests) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    ...compiledFor(platform),
    '\\.model$': '<rootDir>/tests/support/jest/bundledFileTransformer.js',
  },
  testEnvironment: '<rootDir>/tests/support/jest/PhoneEnvironment.js',
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  testPathIgnorePatterns: PHONE_TESTS.filter((file) => !hasTests(path.join(__dirname, file))),
  resolver: 'react-native-worklets/jest/resolver',
  // The sheet's source, as Metro takes it: the worklets of its CommonJS build capture all of React Native.
  moduleNameMapper: { ...fakes, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
});

module.exports = {
  testTimeout: 240_000,
  // Jest's default leaves one core idle, which doubles the time on two.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  // A worker keeps much of each file that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...shared,
      displayName: 'lib',
      transform: compiledFor('ios'),
      testMatch: ['<rootDir>/tests/lib/**/*.test.js'],
    },
    phone('ios', hasIosTests),
    phone('android', hasAndroidTests),
  ],
};
