import path from 'node:path';
import {defineConfig} from 'vite';
import {compileWorklets, inlineRequiredImages} from './vitePlugins.mts';

const root = import.meta.dirname;
const projectRoot = path.resolve(root, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship their browser implementations as `.web.*` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({command}) => {
  const define = {global: 'globalThis', __DEV__: String(command === 'serve')};

  return {
    root,
    define,
    clearScreen: false,
    envPrefix: 'EMULATOR_',
    // Servers that run side by side each need their own port and cache.
    cacheDir:
      process.env.PREVIEW_CACHE_DIRECTORY ??
      path.join(projectRoot, 'node_modules/.vite'),
    server: {host: '127.0.0.1', port},
    preview: {host: '127.0.0.1', port, strictPort: true},
    plugins: [compileWorklets(), inlineRequiredImages()],
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    oxc: {jsx: {runtime: 'automatic'}},
    optimizeDeps: {
      entries: ['app.html'],
      // sqlite-wasm locates its `.wasm` file relative to its own module URL.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
        plugins: [compileWorklets(), inlineRequiredImages()],
      },
    },
    worker: {
      format: 'es',
      // sqlite-wasm requests `sqlite3.wasm` by that exact name.
      rolldownOptions: {output: {assetFileNames: 'assets/[name][extname]'}},
    },
    build: {
      outDir: path.join(projectRoot, `build/preview-${port}`),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 8_000,
      rolldownOptions: {
        moduleTypes,
        checks: {eval: false},
        input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
      },
    },
  };
});
