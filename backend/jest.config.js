// Plain Node: the Firebase SDK cannot reach the emulators under jest-expo.
module.exports = {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/backend/test/**/*.test.ts',
    '<rootDir>/dev/sync-tests/**/*.emulator-test.ts',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/$1' },
  // All test files share one set of emulators.
  maxWorkers: 1,
  testTimeout: 120_000,
};
