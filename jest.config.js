const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@exodus',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'p-limit',
  'react-native',
  'react-redux',
  'yocto-queue',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
];

const createNodeProject = (name, overrides) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  testEnvironment: 'node',
  transformIgnorePatterns,
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  ...overrides,
});

const createReactNativeProject = (name, overrides) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns,
  ...overrides,
});

const BROWSER_OPTIONS = {
  globalSetup: '<rootDir>/test/setup.js',
};

module.exports = {
  testTimeout: 120000,
  // Jest's default leaves one of two cores idle; most of the time is spent
  // waiting for FFmpeg, Chromium or real-time audio.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit'),
    createNodeProject('engine'),
    createNodeProject('acceptance', BROWSER_OPTIONS),
    createNodeProject('screens', BROWSER_OPTIONS),
    createNodeProject('release'),
    createReactNativeProject('phone', {
      transform: {
        '\\.(js|ts|tsx)$': [
          'babel-jest',
          {plugins: ['babel-plugin-transform-import-meta']},
        ],
      },
    }),
  ],
};
