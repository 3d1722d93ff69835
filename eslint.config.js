const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const tooling = ['./dev', './test', './bench'];
const sharedViews = ['./src/components', './src/hooks', './src/providers', './src/stores'];
const views = ['./src/features', ...sharedViews];
const logic = ['./src/data', './src/sync', './src/api', './src/session', './src/documents'];

/** Imports point one way: routes → features → data, sync, documents → core. */
const zones = [
  { target: ['./index.tsx', './app', './src', './core', './server'], from: tooling },
  { target: './dev', from: ['./test', './bench'] },
  { target: './core', from: ['./app', './src', './server'] },
  { target: './server', from: ['./app', './src'] },
  { target: './src', from: ['./app', './server'] },
  { target: './app', from: ['./server', ...logic] },
  { target: sharedViews, from: './src/features' },
  { target: [...logic, './src/device', './src/i18n'], from: views },
  { target: './src/data', from: ['./src/sync', './src/api', './src/session', './src/documents'] },
];

const notInHermes = 'Hermes does not have it.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/*.generated.*', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['core/**', ...logic.map((folder) => `${folder.slice(2)}/**`)],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**', 'core/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'WebAssembly', message: notInHermes }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notInHermes },
        { object: 'Intl', message: 'It differs between phones: use the formatter in core.' },
        { property: 'toLocaleString', message: 'Use the formatter in core.' },
      ],
    },
  },
]);
