const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Imports point down this list. Folders on one line may use each other. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'hooks'],
  ['background'],
  ['widgets'],
  ['storage'],
  ['sources'],
  ['i18n', 'design'],
  ['weather'],
];
const TOOLING = ['dev', 'e2e', 'scripts', 'test'];
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];

const inside = (folders) => folders.map((folder) => `${folder}/**`);

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'ios', 'android', '.expo'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: inside(LAYERS.flat()),
    ignores: TESTS,
    rules: {
      // The app keeps no log that a coordinate could reach.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: 'Use getText from sources/http.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((target, depth) => ({
            target,
            from: [...LAYERS.slice(0, depth).flat(), ...TOOLING],
            message: 'Imports point down the list in docs/architecture.md.',
          })),
        },
      ],
    },
  },
  { files: ['sources/http.ts'], rules: { 'no-restricted-globals': 'off' } },
  {
    files: inside(['storage', 'sources', 'i18n', 'design', 'weather']),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'react-i18next'] },
  },
]);
