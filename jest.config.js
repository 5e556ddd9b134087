const alias = { '^@/(.*)$': '<rootDir>/$1' }
const plainNodeTests = ['<rootDir>/(src/lib|server|scripts)/.*\\.test\\.ts$']

module.exports = {
  // The first run compiles React Native inside the first test.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: plainNodeTests.map((pattern) => pattern.replace('<rootDir>', '')),
      moduleNameMapper: alias,
      modulePathIgnorePatterns: ['<rootDir>/dist'],
      setupFiles: ['<rootDir>/src/testing/seedProperties.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: plainNodeTests,
      modulePathIgnorePatterns: ['<rootDir>/dist'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        ...alias,
        // The source, as Metro takes it: the compiled copy hides its worklets from Babel.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      setupFiles: ['<rootDir>/src/testing/seedProperties.ts'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    },
  ],
}
