import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin.mts';

const projectRoot = resolve(import.meta.dirname, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

// Libraries ship their browser implementations as `.web.*` files, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const define = { __DEV__: 'true', global: 'globalThis' };
const workletsPlugin = createWorkletsPlugin(resolve(projectRoot, 'build/worklets'));

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: resolve(projectRoot, 'build/vite'),
  clearScreen: false,
  logLevel: 'warn',
  plugins: [workletsPlugin, react({ jsxImportSource: 'nativewind' })],
  define: { ...define, 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  css: { postcss: { plugins: [tailwindcss(resolve(projectRoot, 'tailwind.config.js'))] } },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions },
      moduleTypes,
      transform: { define },
    },
  },
  build: {
    outDir: resolve(projectRoot, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: resolve(import.meta.dirname, 'phone.html'), moduleTypes },
  },
  server: { host: '127.0.0.1', port, strictPort: true, fs: { allow: [projectRoot] } },
  preview: { host: '127.0.0.1', port, strictPort: true },
});
