const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};

const onPhone = {
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setupScreens.ts'],
  moduleNameMapper: {
    ...moduleNameMapper,
    // The source, as on a phone. Babel cannot find the worklets in the compiled copy.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,plugins}/**/*.test.ts'],
      setupFiles: ['<rootDir>/testing/setupProperties.ts'],
      moduleNameMapper,
    },
    // jest-expo's own preset is iOS.
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      ...onPhone,
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/**/*.phone.test.tsx'],
      ...onPhone,
    },
  ],
};
