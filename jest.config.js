// These packages are published as ES modules or as untransformed source.
const TRANSFORMED_PACKAGES = [
  '@bacons',
  '@noble',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  '@sentry',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleOutput.ts'],
};

/** Rendered tests and platform adapter tests run once per platform. */
function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/__tests__/support/mockNativeViews.ts',
    ],
    fakeTimers: { enableGlobally: true },
    testMatch: [
      '<rootDir>/__tests__/**/*.test.tsx',
      '<rootDir>/__tests__/platform/**/*.test.ts',
    ],
  };
}

module.exports = {
  // The first rendered test of a file includes Babel's work on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      fakeTimers: { enableGlobally: true },
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/(e2e|platform)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...commonOptions,
      displayName: 'backend',
      testMatch: ['<rootDir>/backend/__tests__/**/*.test.ts'],
      globalSetup: '<rootDir>/backend/__tests__/support/globalSetup.ts',
    },
    {
      ...commonOptions,
      displayName: 'e2e',
      testMatch: ['<rootDir>/__tests__/e2e/*.test.ts'],
      globalSetup: '<rootDir>/__tests__/e2e/support/globalSetup.ts',
      globalTeardown: '<rootDir>/__tests__/e2e/support/globalTeardown.ts',
    },
  ],
};
