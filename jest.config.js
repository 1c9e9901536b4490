// A zone with daylight saving and a non-zero offset exposes UTC assumptions.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'd3-[^/]*',
  'internmap',
  'mobx[^/]*',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver.js',
    roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
    testEnvironment: '<rootDir>/test/helpers/TimeZoneEnvironment.js',
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only screens and adapters depend on the platform.
    createProject('android', ['**/*.test.tsx', '**/adapters/**/*.test.ts']),
  ],
};
