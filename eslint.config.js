const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

const TESTS = ['**/__tests__/**', 'test/**'];
const LOOK = ['src/core', 'src/i18n', 'src/styles'];
const DATA = ['src/core', 'src/content', 'src/services'];

/** What each shipped part may import, besides itself and packages. */
const LAYERS = {
  'src/core': [],
  'src/styles': [],
  'src/i18n': ['src/core'],
  'src/content': ['src/core', 'assets'],
  'src/services': ['src/core'],
  'src/state': DATA,
  'src/components': LOOK,
  'src/screens': ['src/components', ...LOOK],
  'src/navigation': ['src'],
  api: ['src/core', 'src/services/JudgeService.ts', 'src/services/ReportSender.ts'],
  server: ['api/contract', 'src/core', 'src/content'],
  'App.tsx': ['src'],
  'index.ts': ['App.tsx', 'api/client', 'src/state'],
};

const zones = [
  ...Object.entries(LAYERS).map(([target, allowed]) => ({
    target,
    from: '.',
    except: [target, 'node_modules', ...allowed],
    message: 'See the layers in docs/architecture.md.',
  })),
  {
    target: 'src/core',
    from: 'node_modules',
    except: ['date-fns', 'zod'],
    message: 'The rules are pure: no React and no I/O.',
  },
  {
    target: ['api', 'server'],
    from: ['src/**/deadlines/**', 'src/**/Deadline*'],
    message: 'Deadline matters never leave the device.',
  },
];

const NETWORK = 'The network is reached only through the services handed to App.';
const NETWORK_SYNTAX = [
  '[source.value=/^(axios|expo.fetch)/]',
  'MemberExpression[object.name=/^(globalThis|global|window|self|navigator)$/][property.name=/^(fetch|XMLHttpRequest|WebSocket|sendBeacon)$/]',
].map((selector) => ({ selector, message: NETWORK }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^\\.\\./(?!(\\.\\./)*App$)', message: 'Use an alias across folders.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: NETWORK })),
      ],
      'no-restricted-syntax': [
        'error',
        ...NETWORK_SYNTAX,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: ['src/styles/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...NETWORK_SYNTAX] },
  },
  // Its one job is to decide when modules run, which an import cannot do.
  {
    files: ['src/navigation/LaterChunk.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
