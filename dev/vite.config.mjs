import path from 'node:path';
import { defineConfig } from 'vite';
import { createPrintPlugin } from './pdf/printPlugin.mjs';
import { createBabelPlugin } from './preview/babelPlugin.mjs';
import { createLinksPlugin } from './preview/linksPlugin.mjs';

const projectDirectory = path.resolve(import.meta.dirname, '..');

const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

const define = { __DEV__: 'true', global: 'globalThis', 'process.env': '{}' };

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, 'node_modules/.vite'),
  clearScreen: false,
  define,
  plugins: [createBabelPlugin(), createLinksPlugin(), createPrintPlugin()],
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: 'react-native/Libraries/Image/AssetRegistry',
        replacement: 'react-native-web/dist/modules/AssetRegistry',
      },
    ],
  },
  optimizeDeps: {
    entries: ['app.html'],
    // Each icon is its own entry, so a newly used one would restart the optimiser.
    exclude: ['lucide-react-native'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      plugins: [createBabelPlugin()],
      resolve: { extensions },
      transform: { define },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    hmr: !process.env.NO_HMR,
    fs: { allow: [projectDirectory] },
  },
});
