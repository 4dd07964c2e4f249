const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'data', 'i18n', 'store', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', 'test-results', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '~/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './tools', './bench', './e2e'],
              message: 'The release must build with the development directories deleted.',
            },
            {
              target: ['./src/!(services)/**', './src/*.tsx', './src/services/*.ts'],
              from: ['./src/services/native', './src/services/http'],
              message: 'Only an entry point imports a service implementation.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from the dev entry instead.' },
      ],
    },
  },
  {
    // Jest and the browser have these features, and Hermes does not.
    files: ['index.ts', 'src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'dayjs/plugin/timezone', message: 'It returns wrong dates on Hermes.' },
        { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
        {
          name: '@expo-google-fonts/plus-jakarta-sans',
          message: 'The package root bundles every weight.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it: copy the array and call sort.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name="t"] Property[key.name="count"]',
          message: 'The count option of i18next needs Intl.PluralRules, which Hermes lacks.',
        },
      ],
    },
  },
]);
