import react from '@vitejs/plugin-react';
import type { Express } from 'express';
import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin } from 'vite';

const BROWSER_ROOT = fileURLToPath(new URL('../browser', import.meta.url));
const CACHE_DIRECTORY = fileURLToPath(new URL('../../.cache', import.meta.url));

// Libraries ship their browser variants as `.web.js` files, and some ship JSX in `.js` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export function createBuildConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    mode,
    configFile: false,
    root: BROWSER_ROOT,
    cacheDir: `${CACHE_DIRECTORY}/vite`,
    logLevel: 'error',
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      // Without `jsnext:main`, Moment and its locales resolve to the same instance.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: {
      outDir: `${CACHE_DIRECTORY}/browser`,
      emptyOutDir: true,
      rolldownOptions: { moduleTypes },
    },
  };
}

/** Serves the browser entry on loopback, with `controlApp` and a proxy from `/api` to `apiUrl`. */
export function createServeConfig(
  mode: 'development' | 'production',
  { port, apiUrl, controlApp }: { port: number; apiUrl: string; controlApp: Express },
): InlineConfig {
  const config = createBuildConfig(mode);
  const controlPlugin: Plugin = {
    name: 'vencejo-control',
    configureServer: server => void server.middlewares.use(controlApp),
    configurePreviewServer: server => void server.middlewares.use(controlApp),
  };
  const options = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '/api/': { target: apiUrl, rewrite: (path: string) => path.replace(/^\/api/, '') } },
  };
  return { ...config, plugins: [config.plugins, controlPlugin], server: options, preview: options };
}
