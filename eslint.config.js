const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.ts', '**/*.test.tsx', '**/*.spec.ts'];

/** From the outermost layer inward. A layer imports only the layers listed after its own. */
const layers = [['screens'], ['components', 'hooks'], ['store'], ['services'], ['domain']];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./mobile/src/${name}`),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map((name) => `./mobile/src/${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/generated', 'backend', 'dev/public', 'test-results']),
  expoConfig,
  {
    // TypeScript checks these, and faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['**/*.ts', '**/*.tsx'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|jpg|webp|wav|m4a|mp3|flac|ogg|ttf|otf|html)$'] },
      ],
    },
  },
  { files: testFiles, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright names a fixture's callback `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['mobile/**/*.ts', 'mobile/**/*.tsx'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './mobile', from: './dev' }, ...layerZones] },
      ],
    },
  },
  {
    files: ['mobile/src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
