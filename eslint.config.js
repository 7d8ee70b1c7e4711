const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>: the barrel adds 2.7 MB to the bundle.',
};

/** Imports go one way: tests → dev → mobile → core. */
function forbidImports(files, group) {
  const patterns = [{ group, message: 'Imports go one way: tests → dev → mobile → core.' }];
  return {
    files,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns }] },
  };
}

const ABOVE_DEV = ['**/tests/**', '**/bench/**'];
const ABOVE_MOBILE = [...ABOVE_DEV, '**/dev/**', '@seamlight/dev'];
const ABOVE_CORE = [...ABOVE_MOBILE, '**/mobile/**', '@seamlight/mobile', '~/*', 'react*', 'expo*', 'node:*'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'packages/mobile/{ios,android}', 'screenshots', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  forbidImports(['dev/**/*.{ts,tsx}'], ABOVE_DEV),
  forbidImports(['packages/mobile/**/*.{ts,tsx}'], ABOVE_MOBILE),
  forbidImports(['packages/core/**/*.ts'], ABOVE_CORE),
  { files: ['packages/**'], rules: { 'no-restricted-globals': ['error', '__DEV__'] } },
]);
