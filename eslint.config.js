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

const HERMES_MESSAGE = 'Hermes lacks this built-in, although Node and Chromium have it.';
const restrictProperties = (object, properties) =>
  properties.map((property) => ({ object, property, message: HERMES_MESSAGE }));

const VIEW_ELEMENT = 'JSXElement[openingElement.name.name=/^(Card|Pressable|Screen|ScrollView|View)$/]';

/** Tests and the preview run without Hermes and Yoga, so only these rules show what would fail on a phone. */
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Atomics',
      'Buffer',
      'crypto',
      'FinalizationRegistry',
      'Float16Array',
      'Iterator',
      'SharedArrayBuffer',
      'Temporal',
      'WebAssembly',
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
    { name: 'Intl', message: 'Hermes has part of Intl, and its results vary by phone. Use src/i18n.' },
  ],
  'no-restricted-properties': [
    'error',
    ...restrictProperties('Array', ['fromAsync']),
    ...restrictProperties('Map', ['groupBy']),
    ...restrictProperties('Object', ['groupBy']),
    ...restrictProperties('RegExp', ['escape']),
    ...restrictProperties('Uint8Array', ['fromBase64', 'fromHex']),
    ...restrictProperties(undefined, ['getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toSorted']),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag of regular expressions.' },
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"][property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
      message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector: `${VIEW_ELEMENT} > JSXText[value=/\\S|^ +$/], ${VIEW_ELEMENT} > JSXExpressionContainer > Literal`,
      message: 'React Native renders a string only inside <Text>.',
    },
    {
      selector:
        'JSXAttribute[name.name="className"] :matches(Literal[value=/shrink.*grow|grow.*shrink/], TemplateElement[value.raw=/shrink.*grow|grow.*shrink/])',
      message:
        'Yoga gives the only flexible child of a row a flex basis of 0 if it has `shrink grow`, so the row does not wrap. Use `max-w-full grow`.',
    },
  ],
};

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
  { files: ['index.ts', '{domain,src}/**'], ignores: TEST_FILES, rules: phoneRules },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', 'axios', 'pg'] }] },
  },
  // Playwright requires a destructured first parameter in a fixture, even an empty one.
  { files: ['e2e/**/support/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
