const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const appLayers = ['app', 'components', 'hooks', 'services', 'lib'];

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'data',
      'data-demo',
      '.expo',
      '.cache',
      'test-results',
      'playwright-report',
      'expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...appLayers
              .slice(1)
              .map((layer, index) => ({ target: layer, from: appLayers.slice(0, index + 1) })),
            { target: ['domain', 'backend/src', 'console'], from: appLayers },
            { target: [...appLayers, 'domain', 'console'], from: 'backend' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.test.ts', '**/*.test.tsx'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['*.js', '**/*.mjs', 'tests/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
