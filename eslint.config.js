const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory may import only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'lib/store',
  'lib/backup',
  'lib/csv',
  'lib/billing',
  'lib/storage',
  'lib/format',
  'lib/services',
  'lib/domain',
  'constants',
];
const PRODUCTION_FILES = ['index.ts', '{app,components,hooks,lib,constants}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'lib/device', 'dev', 'tests', 'server'],
}));

/** Node has these, so only lint notices them before a phone does. */
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'PluralRules', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const RESTRICTED_SYNTAX = [
  {
    selector:
      "MemberExpression[property.name='formatToParts']:not([object.callee.property.name='DateTimeFormat'])",
    message: 'Hermes on iOS has no NumberFormat.formatToParts.',
  },
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/]',
    message: 'Hermes on iOS ignores this NumberFormat option.',
  },
  {
    selector: 'Identifier[name=/^(get(Expo|Device)PushTokenAsync|subscribeToTopicAsync)$/]',
    message: 'Notifications are local only.',
  },
  {
    selector: 'Identifier[name=/^getRandomBytes(Async)?$/]',
    message: 'It can fall back to Math.random. Use getRandomValues.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      '**/*.generated.ts',
      'ios',
      'android',
      'dev/ios',
      'dev/android',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // TypeScript makes these checks, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // React Compiler silently skips a function that has syntax which it does not support.
      'react-hooks/todo': 'error',
      'react-hooks/invariant': 'error',
      'no-restricted-globals': ['error', 'crypto', 'Buffer', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'It draws above the lock. Use useOverlays.',
        },
      ],
    },
  },
]);
