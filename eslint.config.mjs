import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];

/** Globals that Hermes or React Native define, or that `src/platform/polyfills.js` installs. */
const PHONE_GLOBALS = [
  '__DEV__',
  'AbortController',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
];

/** Each layer of `src/`, with the layers that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['data', 'components', 'screens', 'navigation', 'platform', 'i18n', 'services'],
  data: ['components', 'screens', 'navigation', 'platform'],
  components: ['screens', 'navigation', 'platform'],
  screens: ['navigation', 'platform'],
  navigation: ['platform'],
  platform: ['data', 'components', 'screens', 'navigation'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
  target: `src/${layer}`,
  from: forbiddenLayers.map(forbiddenLayer => `src/${forbiddenLayer}`),
}));

export default [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { react: { version: 'detect' }, 'import-x/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: TEST_FILES,
    plugins: { i18next },
    languageOptions: {
      globals: Object.fromEntries(PHONE_GLOBALS.map(name => [name, 'readonly'])),
    },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['(i18n\\.)?t', 'formatDate', 'includes', 'startsWith'] },
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              'hint',
              'accessibilityHint',
              '.*[tT]itle',
              'message',
              'placeholder',
            ],
          },
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'src/App.js', from: 'src/platform' },
            { target: ['src', 'index.js'], from: ['dev', 'test', 'e2e', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  {
    files: ['*.config.{js,mjs}', '.prettierrc.js', '{bench,dev,e2e}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['{dev,e2e}/**'], languageOptions: { globals: globals.browser } },
  {
    files: TEST_FILES,
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
    },
  },
];
