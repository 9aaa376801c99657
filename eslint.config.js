const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];

/** Imports point one way: components → store, services, database, device → domain, and server → domain. */
const importZones = [
  { target: './domain', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: ['./index.ts', './domain', './src', './server'], from: ['./dev', './test', './e2e'] },
  {
    target: ['./src/store', './src/services', './src/database', './src/device', './src/i18n'],
    from: ['./src/components', './src/navigation'],
  },
  {
    target: ['./src/components', './src/navigation', './src/store', './src/services', './src/database'],
    from: './src/device/native',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'android/',
    'ios/',
    'screenshots/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'ignore',
        },
      ],
      // TypeScript checks these, and knows the types of default exports.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', 'axios', 'pg'] }] },
  },
  // Playwright requires a destructured first parameter in a fixture, even an empty one.
  { files: ['e2e/**/support/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
