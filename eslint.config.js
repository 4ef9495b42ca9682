const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only from itself and from the layers after it. See docs/architecture.md.
const LAYERS = [
  ['device'],
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['components'],
  ['sync'],
  ['api'],
  ['store'],
  ['formats'],
  ['services', 'routes.ts'],
  ['themes', 'i18n'],
  ['domain'],
].map((names) => names.map((name) => `./src/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import from a layer above it.',
  })),
  {
    target: './src/components',
    from: ['./src/store', './src/sync'],
    message: 'Shared components take props and do not read the store.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './benchmarks'],
    message: 'The app must not import development code.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|redux|expo)',
              message: 'The domain layer does not depend on React, Redux or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    // Factories of `jest.mock` can load modules only with `require`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
