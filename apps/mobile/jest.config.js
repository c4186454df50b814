const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@mhpdev',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

function createProject(displayName, platform, overrides) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    ...overrides,
  };
}

const wholeAppTests = {
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/support/compileStyles.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('unit', 'ios', { testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'] }),
    createProject('ios', 'ios', { ...wholeAppTests, testPathIgnorePatterns: ['\\.android\\.'] }),
    createProject('android', 'android', wholeAppTests),
    {
      displayName: 'native-projects',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/native-test/*.test.ts'],
    },
  ],
};
