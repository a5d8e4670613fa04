process.env.TZ = 'America/New_York';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/server/', '<rootDir>/dev/dist/', '<rootDir>/dist/'];
// Key derivation calls Math.imul in its inner loop, and each global look-up crosses Jest's sandbox.
const sandboxInjectedGlobals = ['Math'];
const DEVICE_TESTS = '<rootDir>/lib/device/**/*.test.ts';

/** Pure logic and store actions, on plain Node. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/lib/device/'],
  testEnvironment: '<rootDir>/tests/support/time-zone-environment.js',
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@exodus|expo/virtual)/)'],
  moduleNameMapper,
  sandboxInjectedGlobals,
  modulePathIgnorePatterns,
};

/** Components, device adapters and the whole app, on one platform's React Native. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', DEVICE_TESTS],
    // The preset's own options, with the React Compiler that the app is built with.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-native.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@noble|@exodus|@shopify/flash-list|nativewind))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/empty-module.js', ...moduleNameMapper },
    modulePathIgnorePatterns,
    sandboxInjectedGlobals,
  };
}

module.exports = {
  // A cold run compiles React Native inside the first test.
  testTimeout: 180_000,
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
