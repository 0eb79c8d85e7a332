const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** A layer imports only the layers after it. */
const LAYERS = ['./app', './components', './hooks', './services', './stores', './domain'];
const SUPPORT_DIRECTORIES = ['./data', './i18n', './theme', './utils'];
const SOURCE_DIRECTORIES = [...LAYERS, ...SUPPORT_DIRECTORIES];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: SUPPORT_DIRECTORIES, from: LAYERS.filter((layer) => layer !== './domain') },
  { target: SOURCE_DIRECTORIES, from: './platform', message: 'Only an entry point imports platform/.' },
  {
    target: [...SOURCE_DIRECTORIES, './platform', './index.ts', './createApp.tsx'],
    from: ['./dev', './scripts', './tests'],
    message: 'Production code does not import dev/, scripts/ or tests/.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', '**/expo-env.d.ts'] },
  expoConfig,
  prettierConfig,
  { settings: { 'import/internal-regex': '^@/' } },
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
