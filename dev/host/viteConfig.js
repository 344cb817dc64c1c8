import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {loadEnv} from 'vite';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

// The .web variants are the libraries' own; the app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// These ship JSX or worklets in .js files, as the app does.
const UNCOMPILED_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|toast-message)|@gorhom\/bottom-sheet)\//;
const JSX_OR_WORKLET = /<\/|\/>|worklet|animated/i;

const babelPlugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  transform: async (source, id) => {
    const filename = id.split('?')[0].replaceAll('\\', '/');
    const isAppFile =
      !filename.includes('node_modules') && !id.startsWith('\0');
    if (
      !filename.endsWith('.js') ||
      !JSX_OR_WORKLET.test(source) ||
      !(isAppFile || UNCOMPILED_PACKAGES.test(filename))
    ) {
      return null;
    }
    const {code, map} = await transformAsync(source, {
      filename,
      cwd: PROJECT_ROOT,
      configFile: false,
      sourceMaps: isAppFile,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        [
          'react-native-worklets/plugin',
          {omitNativeOnlyData: true, disableSourceMaps: true},
        ],
      ],
    });
    return {code, map};
  },
};

export const createViteConfig = () => {
  const {LYRICS_ENDPOINT = ''} = loadEnv(
    'development',
    PROJECT_ROOT,
    'LYRICS_',
  );
  const {version} = JSON.parse(
    fs.readFileSync(path.join(PROJECT_ROOT, 'package.json')),
  );
  return {
    configFile: false,
    root: path.join(PROJECT_ROOT, 'dev', 'browser'),
    cacheDir: path.join(PROJECT_ROOT, 'node_modules', '.vite'),
    logLevel: 'error',
    plugins: [babelPlugin],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'import.meta.env.LYRICS_ENDPOINT': JSON.stringify(LYRICS_ENDPOINT),
      'import.meta.env.APP_VERSION': JSON.stringify(version),
    },
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [babelPlugin],
        resolve: {extensions: EXTENSIONS},
      },
    },
    server: {cors: false, fs: {allow: [PROJECT_ROOT]}},
  };
};
