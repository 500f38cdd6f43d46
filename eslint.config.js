const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const ts = require('typescript-eslint');

/** Top to bottom: a layer may import only its own layer and those after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['db'],
  ['i18n', 'theme'],
  ['core'],
];
const TESTS = ['**/__tests__/**', 'e2e/**', 'jest/**'];

const layerRules = LAYERS.flatMap((folders, depth) =>
  folders.map((folder) => {
    const above = LAYERS.slice(0, depth).flat();
    const patterns = [{ group: ['../../*'], message: "Import from another folder as '@/…'." }];
    if (above.length) {
      patterns.push({
        regex: `^(@|\\.\\.)/(${above.join('|')})(/(?!routes$)|$)`,
        message: 'Imports point down the layers only.',
      });
    }
    if (folder === 'core') patterns.push({ regex: '^(react|expo|@expo|@react)', message: 'The core is pure.' });
    if (folder === 'screens') {
      patterns.push({ regex: '^(@/db/|expo-(?!linear-gradient))', message: 'Screens go through hooks and services.' });
    }
    return {
      files: [`src/${folder}/**`],
      ignores: TESTS,
      rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
  }),
);

module.exports = ts.config(
  { ignores: ['dist', 'dist-phones', '.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      // Node and Chromium have these and Hermes does not, so no test would notice them.
      'no-restricted-globals': ['error', 'Buffer', 'DOMParser'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { property: 'formatToParts' },
      ],
    },
  },
  layerRules,
);
