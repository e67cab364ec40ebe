import {createRequire} from 'node:module';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {CACHE_DIRECTORY, ROOT_DIRECTORY} from '../paths.js';
import {createWorkletsPlugin} from './createWorkletsPlugin.js';

const require = createRequire(import.meta.url);

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
// The libraries' own `.web.*` files come first. The app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'};

export default defineConfig(({command}) => {
  const define = {__DEV__: JSON.stringify(command === 'serve'), global: 'globalThis'};

  return {
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    plugins: [createWorkletsPlugin(), react()],
    define,
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: require.resolve('react-native-web/dist/index.js')},
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    server: {host: '127.0.0.1', fs: {allow: [ROOT_DIRECTORY]}},
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: path.join(PREVIEW_DIRECTORY, 'device.html'),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
});
