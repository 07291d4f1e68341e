const expoPreset = require('jest-expo/jest-preset');

const { compilerOptions } = require('./tsconfig.json');

const SOURCE = '\\.[jt]sx?$';

const [, babel] = expoPreset.transform[SOURCE];

const shared = {
  moduleNameMapper: Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      `<rootDir>/${folder.replace('*', '$1')}`,
    ])
  ),
  transform: {
    [SOURCE]: ['babel-jest', { ...babel, plugins: ['dynamic-import-node'] }],
  },
};

module.exports = {
  // A first render compiles React Native, which takes a while with an empty cache.
  testTimeout: 60_000,
  // Each further worker would compile it all again, at the same time.
  maxWorkers: 1,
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
      transform: {
        // Jest has no UI thread, so Reanimated's own functions need not be made into worklets.
        '/node_modules/react-native-reanimated/.*\\.js$': [
          'babel-jest',
          { ...babel, presets: [[babel.presets[0], { worklets: false, reanimated: false }]] },
        ],
        ...shared.transform,
      },
      transformIgnorePatterns: [
        '/node_modules/.*/lib/commonjs/.*\\.js$',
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
