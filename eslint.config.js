const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_OR_TEST = {
  regex: '(^|/)(dev|test|server)/',
  message: 'Production code must not import dev/, test/ or server/.',
};
const APP = { regex: '(^|/)app/', message: 'src/ must not import app/.' };
const OUTSIDE_DOMAIN = { regex: '^[^.]|(^|/)(app|src)/', message: 'domain/ has no dependencies.' };

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist*/', '**/.expo/', 'src/webview/generated/', '**/*.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        alias: {
          map: [
            ['@', './src'],
            ['@assets', './assets'],
          ],
          extensions: ['.js', '.jsx', '.json'],
        },
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The resolver does not read the `exports` of packages. The bundlers and Node check those.
      'import/no-unresolved': [
        'error',
        { ignore: ['^[a-z]', '^@[a-z]+[^/]*/(?<!@assets/)', '/generated/'] },
      ],
    },
  },
  { files: ['index.js', 'app/**'], rules: restrictImports(DEV_OR_TEST) },
  { files: ['src/**'], rules: restrictImports(DEV_OR_TEST, APP) },
  {
    files: ['domain/**'],
    ignores: ['domain/test/**'],
    rules: restrictImports(DEV_OR_TEST, OUTSIDE_DOMAIN),
  },
  {
    files: ['test/**', 'domain/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['**/*.mjs', '**/*.config.js'], languageOptions: { globals: globals.node } },
]);
