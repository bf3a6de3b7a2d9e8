const {
  transformIgnorePatterns: [expoPackages, ...otherIgnored],
} = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = '@gorhom|@rn-primitives|@bugsnag|d3-|internmap|uuid';
const transformIgnorePatterns = [
  expoPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ...otherIgnored,
];

const transformModules = { '\\.mjs$': 'babel-jest' };

const phone = (os, testMatch) => ({
  displayName: os,
  transform: transformModules,
  preset: `jest-expo/${os}`,
  testMatch,
  testEnvironment: '<rootDir>/test/jest/phoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/jest/phoneSetup.js'],
  transformIgnorePatterns,
});

module.exports = {
  // With an empty cache, the first whole-app test also compiles React Native.
  testTimeout: 300_000,
  // A worker keeps some of every app that it has loaded.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      transform: { '\\.[jt]sx?$': 'babel-jest', ...transformModules },
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns,
    },
    phone('ios', ['<rootDir>/**/*.test.tsx']),
    phone('android', ['<rootDir>/__integration__/acceptance/*.test.tsx']),
  ],
};
