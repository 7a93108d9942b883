const hermesEslintRules = require('./scripts/hermesEslintRules');

const APP_FILES = ['App.tsx', 'index.js', 'src/**'];
const TEST_FILES = ['**/*.test.*', '**/*.bench.tsx', '__tests__/**', 'server/test/**'];

/** Libraries that the `Services` interface wraps. */
const NATIVE_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-config',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-maps',
  'react-native-permissions',
  'react-native-skeleton-placeholder',
  'react-native-sound',
  'react-native-webview',
];

/** A layer of src/ imports only from itself and from the layers after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'store', 'api', 'services', 'utils'];

const LAYER_ZONES = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
}));

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...LAYER_ZONES,
          {
            target: ['./App.tsx', './index.js', './src'],
            from: ['./dev', './server', './bench'],
            message: 'The app imports only its own modules and the contract.',
          },
          {
            target: './server',
            from: ['./App.tsx', './src', './dev', './bench'],
            message: 'The server imports only its own modules and the contract.',
          },
          {
            target: './contract',
            from: ['./App.tsx', './src', './dev', './server', './bench'],
            message: 'The contract imports no other part of the project.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'e2e/**'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: APP_FILES,
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: APP_FILES,
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react-native',
                importNames: ['AccessibilityInfo', 'Linking', 'Share'],
                message: 'Use Services.',
              },
            ],
            patterns: [{ group: NATIVE_LIBRARIES, message: 'Use Services.' }],
          },
        ],
      },
    },
    {
      files: [...APP_FILES, 'contract/**'],
      excludedFiles: TEST_FILES,
      rules: hermesEslintRules,
    },
    {
      files: ['server/**', 'dev/**', 'scripts/**', 'bench/**', 'e2e/**', ...TEST_FILES],
      env: { node: true },
    },
    {
      files: TEST_FILES,
      env: { jest: true },
      rules: {
        'import/no-restricted-paths': 'off',
        'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      },
    },
  ],
};
