const expoPreset = require('jest-expo/jest-preset');

// Without this setting jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone behind UTC exposes calendar dates that were converted through UTC.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  'firebase/',
  '@firebase',
  '@shopify/flash-list',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatqueue',
];

const [packagePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedSettings = {
  setupFiles: ['<rootDir>/__tests__/support/disableKeepAlive.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

function createTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.{ts,tsx}`);
}

function createPhoneProject(platform, directories) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: createTestPatterns(directories),
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFiles: [...sharedSettings.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPhoneTests.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/startSharedApi.js',
  testTimeout: 60_000,
  // A worker's heap grows with each rendered-app file, and a large heap makes it slow to exit.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedSettings,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: createTestPatterns([
        'domain',
        'functions',
        'rules',
        'services',
        'utils',
        'locales',
      ]),
    },
    createPhoneProject('ios', ['acceptance', 'device', 'screens', 'components']),
    createPhoneProject('android', ['acceptance', 'device']),
  ],
  collectCoverageFrom: [
    '{app,navigation,screens,components,hooks,contexts,services,device,utils,domain}/**/*.{ts,tsx}',
    'functions/src/**/*.ts',
    '!**/*.d.ts',
  ],
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { statements: 80, branches: 80, functions: 80, lines: 80 } },
};
