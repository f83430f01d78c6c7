const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
};

/** `*.test.tsx` files render the phone's component tree, once per platform. */
function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // The compiled entry lacks the worklet transform; Metro also resolves the source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/libraryMocks.tsx'],
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/test/setup/screenTimers.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('android'),
    createScreenProject('ios'),
  ],
};
