const sharedConfig = {
  // The `@/` path alias of tsconfig.json. It substitutes no module.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  // A global lookup is slow in Jest's sandbox, and React and Drizzle read these in hot loops.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@notifee|nativewind|victory-native|d3-|internmap|its-fine|@exodus|ensure-string))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Names the engine as Metro does. Without it, Babel also compiles classes and async functions. */
function createTransform(configFile, platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return { '\\.m?[jt]sx?$': ['babel-jest', { configFile, caller }] };
}

function createNodeProject(displayName, timeZone, testPattern) {
  return {
    ...sharedConfig,
    displayName,
    testMatch: [`<rootDir>/**/${testPattern}`],
    testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    transform: createTransform('./tests/support/nodeBabel.config.js'),
    setupFiles: ['<rootDir>/polyfills.ts'],
  };
}

function createPhoneProject(platform, testPatterns) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    transform: createTransform('./babel.config.js', platform),
    resolver: 'react-native-worklets/jest/resolver',
    globalSetup: '<rootDir>/tests/support/compileStyles.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/tests/support/removeNonHermesApis.js',
      '<rootDir>/tests/support/installPhonePolyfills.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
  };
}

module.exports = {
  // The first test of each phone preset also transforms React Native.
  testTimeout: 120_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/tests/support/cacheWarmingSequencer.js',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', 'Europe/Madrid', '*.test.ts'),
    createNodeProject('west', 'America/Chicago', '*.dates.test.ts'),
    createNodeProject('east', 'Pacific/Auckland', '*.dates.test.ts'),
    createPhoneProject('ios', ['**/*.test.tsx']),
    // Only the device adapters read `Platform`.
    createPhoneProject('android', ['tests/acceptance/*.test.tsx', 'services/device/*.test.tsx']),
  ],
};
