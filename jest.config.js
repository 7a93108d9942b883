/** Packages that publish ES modules, JSX or Flow, which Jest cannot load untransformed. */
const UNTRANSPILED_APP_PACKAGES = [
  'react-native',
  '@borewit',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@gorhom',
  '@sentry',
  'immer',
  'lucide-react-native',
  'p-queue',
  'p-timeout',
  'react-redux',
  'saxen',
];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,__tests__}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  // A lookup of a global is slow in Jest's sandbox, and React makes several for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_APP_PACKAGES.join('|')})`],
};

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{contract,server,dev,scripts}/**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These publish only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!sql-template-tag|hyparquet|hysnappy|@rapideditor/country-coder|p-queue|p-timeout)',
  ],
};

module.exports = {
  projects: [appProject, nodeProject],
  maxWorkers: '100%',
  // A worker otherwise grows past 2 GB, since it retains memory from the app's test files.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
};
