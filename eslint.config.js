const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A directory may import from its own layer and from those after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store', 'sync', 'print'],
  ['api', 'services'],
  ['domain', 'constants', 'theme'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `./src/${name}`)),
  // The generated wire types belong to every layer.
  except: directories.includes('domain') ? ['./schema.ts'] : [],
}));

module.exports = defineConfig([
  globalIgnores(['build', 'dist', 'server', 'test-results', '**/.expo', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks the same, much faster.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off', 'no-empty': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'display/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./index.ts', './src', './display'], from: ['./dev', './test'] }, ...layerZones] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
