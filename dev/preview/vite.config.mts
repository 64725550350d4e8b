import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const EXTENSIONS = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
];

// victory-native ships JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  logLevel: 'warn',
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  plugins: [createWorkletsPlugin()],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
