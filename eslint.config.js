const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'android', 'ios', 'reports', 'test-results'] },
  expo,
  // tsc and the import rules resolve every import already, and these rules parse all of node_modules to do it again.
  {
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  { files: ['*.js', 'bin/**', 'tests/**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['src/**/*.{ts,tsx}', 'tools/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'src/lib has no clock: take the time as an argument.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'WhileStatement[test.value=true], ForStatement[test=null]',
          message: 'The Hermes optimiser can miscompile endless loops: count them.',
        },
      ],
    },
  },
]);
