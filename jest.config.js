const transform = {
  '\\.[jt]sx?$': [
    'babel-jest',
    { configFile: require.resolve('./packages/client/babel.config.js') }
  ]
};

/** Tests that render components or hooks end in .test.tsx. */
const screenProject = {
  displayName: 'screens',
  testMatch: ['<rootDir>/packages/client/src/**/*.test.tsx'],
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/packages/client/jest.setup.js'],
  transform,
  // These packages ship ES modules or Flow.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify/react-native-skia|standard-navigation)'
  ]
};

const nodeProject = {
  displayName: 'node',
  testMatch: [
    '<rootDir>/{packages,dev,scripts}/**/__tests__/**/*.test.{js,ts}'
  ],
  transform
};

module.exports = {
  projects: [nodeProject, screenProject],
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  // With a cold cache, a file's first test also waits for Babel to compile React Native.
  testTimeout: 60_000
};
