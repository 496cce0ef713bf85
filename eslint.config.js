const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'dev/testing/setup.js'];

// Each layer may import only from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['db'],
  ['gateways'],
  ['theme', 'i18n'],
  ['domain'],
];

const DEV_IMPORTS = { regex: '^@dev/|(^|/)dev/', message: 'src/ must not import dev/.' };
const DEVICE_IMPORTS = { regex: 'gateways/device', message: 'Get gateways from useGateways().' };

const layerConfigs = LAYERS.map((directories, index) => ({
  files: directories.map((directory) => `src/${directory}/**`),
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          DEV_IMPORTS,
          DEVICE_IMPORTS,
          ...LAYERS.slice(0, index)
            .flat()
            .map((upperLayer) => ({
              regex: `^(@/|(\\.\\./)+)${upperLayer}(/|$)`,
              message: `${directories.join(' and ')} must not import ${upperLayer}.`,
            })),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', '.cache/', 'server/', 'test-results/', '**/*.generated.ts'],
  },
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(dev)?/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...layerConfigs,
  {
    files: ['src/**/*.{ts,tsx}', 'dashboard/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color token from src/theme.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|message|detail|hint|placeholder|alt)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Translate this text with t().',
        },
      ],
    },
  },
]);
