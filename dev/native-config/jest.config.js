module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/native-config/*.native-test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/$1' },
  testTimeout: 300_000,
};
