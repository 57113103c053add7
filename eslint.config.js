const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'generated', '.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    // tsc and the layer check resolve every import already, many times faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·'] }],
    },
  },
]);
