// Globals of browsers or Node that React Native on Hermes does not define.
const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'process',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'window',
];

const restrictImports = (target, sources) =>
  sources.map(from => ({target, from}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2021: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['build/', '.data/', '!.*.js'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'no-console': 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...restrictImports('./index.js', ['./dev', './test', './bench']),
          ...restrictImports('./platform', ['./dev', './test', './bench']),
          ...restrictImports('./src', [
            './engine',
            './platform',
            './models',
            './dev',
            './test',
            './bench',
          ]),
          ...restrictImports('./engine', [
            './src',
            './platform',
            './models',
            './dev',
            './test',
            './bench',
          ]),
          ...restrictImports('./src/screens', [
            './src/stores',
            './src/services',
            './src/api',
          ]),
          ...restrictImports('./src/hooks', [
            './src/screens',
            './src/components',
          ]),
          ...restrictImports(
            ['./src/stores', './src/services', './src/utils'],
            ['./src/screens', './src/components', './src/hooks'],
          ),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['./index.js', 'src/**', 'engine/**', 'platform/**'],
      rules: {'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES]},
    },
    {
      files: ['engine/**'],
      excludedFiles: ['engine/phone/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react-native*', 'onnxruntime*', 'node:*']},
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/api/lyrics/index.js'],
      rules: {'no-restricted-imports': ['error', 'axios']},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/constants/tokens.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Define colours in src/constants/tokens.js.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**', 'models/**'],
      env: {node: true, browser: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
