const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'd3-',
  'internmap',
  'make-plural',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiled.join('|')})`, 'moment-timezone'];

/** Screens and phone-only services, under the platform's own preset. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/'],
      transform: { '\\.(ts|tsx|js|mjs)$': 'babel-jest' },
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/__tests__/support/propertySeed.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
