const expoPreset = require('jest-expo/jest-preset');

const { compilerOptions } = require('./tsconfig.json');

const SOURCE = '\\.[jt]sx?$';

const shared = {
  moduleNameMapper: Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      `<rootDir>/${folder.replace('*', '$1')}`,
    ])
  ),
  transform: {
    [SOURCE]: [
      'babel-jest',
      { ...expoPreset.transform[SOURCE][1], plugins: ['dynamic-import-node'] },
    ],
  },
};

module.exports = {
  // A first render compiles React Native, which takes a while with an empty cache.
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/src/core/**/__tests__/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/!(core)/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
      // In the app these arrive with the later chunk, before any screen that uses them.
      setupFilesAfterEnv: ['<rootDir>/src/i18n/LaterStrings.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|pretendard))',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
    {
      ...shared,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,api,scripts,dev,test}/**/__tests__/*.test.ts'],
    },
  ],
};
