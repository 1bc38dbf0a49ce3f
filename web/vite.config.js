import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

import {lightColors} from '../styles/colors.js';
import precompress from './precompress.js';
import usedIcons from './usedIcons.js';

const extensions = ['.web.js', '.web.jsx', '.web.ts', '.web.tsx'].concat([
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
]);

// React Native libraries ship JSX in .js files, and Expo's import type-only names.
const reactNativeSources = {
  moduleTypes: {'.js': 'jsx'},
  shimMissingExports: true,
};

const icon = (name, size, purpose) => ({
  src: `${name}-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const offline = VitePWA({
  injectRegister: 'script-defer',
  // An update takes over at the next start, never under an open page.
  registerType: 'prompt',
  manifest: {
    name: 'Bible Reading Prayer',
    short_name: 'Bible',
    description: 'Read the Bible offline in fifteen translations.',
    background_color: lightColors.page,
    theme_color: lightColors.bar,
    icons: [
      icon('icon', 192, 'any'),
      icon('icon', 512, 'any'),
      icon('icon-maskable', 512, 'maskable'),
    ],
  },
  workbox: {
    clientsClaim: true,
    globPatterns: ['**/*.{css,html,js,png,svg,ttf,wasm}'],
    globIgnores: ['**/sqlite3-{worker1,opfs-async-proxy}*'],
    maximumFileSizeToCacheInBytes: 4_000_000,
    navigateFallbackDenylist: [/^\/(bibles|health|media|translations)\b/],
  },
});

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  logLevel: mode === 'development' ? 'info' : 'error',
  plugins: [react(), usedIcons(), offline, precompress()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^@react-native-vector-icons\/material-design-icons$/,
        replacement: '@react-native-vector-icons/material-design-icons/static',
      },
      // One copy of lodash, and only the parts in use.
      {find: /^lodash\//, replacement: 'lodash-es/'},
      // moment's CommonJS locales would attach to a second copy of it.
      {find: /^moment\/locale\//, replacement: 'moment/dist/locale/'},
    ],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {...reactNativeSources, resolve: {extensions}},
  },
  build: {
    reportCompressedSize: false,
    rolldownOptions: reactNativeSources,
  },
  // Reads a CommonJS default export as Metro does.
  legacy: {inconsistentCjsInterop: true},
  worker: {format: 'es'},
}));
