const js = require('@eslint/js');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const reactPlugin = require('eslint-plugin-react');
const reactHooksPlugin = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const importRules = require('./scripts/eslint/importRules');
const workletCallsRule = require('./scripts/eslint/workletCallsRule');

const JEST_FILES = ['**/__tests__/**', 'packages/client/test/**'];

module.exports = defineConfig(
  {
    ignores: [
      '**/build/',
      '**/Pods/',
      '**/vendor/',
      'dev/.data/',
      'playwright-report/'
    ]
  },
  js.configs.recommended,
  prettierConfig,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname }
    },
    plugins: { react: reactPlugin, 'react-hooks': reactHooksPlugin },
    settings: { react: { version: 'detect' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true }
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true }
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true }
      ],
      'react/jsx-key': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  importRules,
  {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    plugins: { braidlight: { rules: { 'worklet-calls': workletCallsRule } } },
    rules: {
      'braidlight/worklet-calls': 'error',
      // A worklet captures its callees when it is defined, so they are not hoisted.
      '@typescript-eslint/no-use-before-define': [
        'error',
        { functions: true, variables: false }
      ]
    }
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }]
    }
  },
  {
    files: [...JEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/require-await': 'off'
    }
  }
);
