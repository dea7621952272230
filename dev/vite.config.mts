import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const fromProject = (file: string) =>
  normalizePath(path.join(import.meta.dirname, '..', file));

// Libraries ship their web builds as `.web.js`, some with JSX still in them.
const extensions = ['.mjs', '.js', '.ts', '.tsx'];
const resolve = {
  extensions: [...extensions.map(end => `.web${end}`), ...extensions, '.json'],
};
const moduleTypes = { '.js': 'jsx' } as const;

// Bundled once at start, so that opening a screen never reloads the page.
// A package that is not listed is served as it is, which needs ES modules.
const PREBUNDLED = [
  '@exodus/bytes/encoding-lite.js',
  '@hookform/resolvers/yup',
  '@legendapp/list/react-native',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@reduxjs/toolkit',
  '@zip.js/zip.js',
  'comlink',
  'dinero.js/currencies',
  'ensure-string',
  'fflate',
  'i18next',
  'intl-pluralrules',
  'papaparse',
  'react-dom/client',
  'react-hook-form',
  'react-i18next',
  'react-native-localize',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-web',
  'react-redux',
  'read-excel-file/universal',
  'sql.js',
  'uuid',
  'yup',
];

/** A build, like Metro, runs a module when `require` asks for it. The dev server knows only imports. */
const requireAsImport: Plugin = {
  name: 'require-as-import',
  apply: 'serve',
  enforce: 'pre',
  transform: {
    filter: { id: `${fromProject('src')}/**`, code: "require('" },
    handler(source) {
      const names: string[] = [];
      const code = source.replace(
        /\brequire\(('.+?')\)/g,
        (_call, name) => `required${names.push(name) - 1}`,
      );
      const imports = names.map(
        (name, at) => `import * as required${at} from ${name};`,
      );
      return { code: code + imports.join('\n'), map: null };
    },
  },
};

/** Starts the app's download beside the entry's, not after the entry has run. */
const preloadApp: Plugin = {
  name: 'preload-app',
  transformIndexHtml: (_html, { bundle = {} }) =>
    Object.values(bundle)
      .flatMap(file =>
        file.type === 'chunk' && file.name === 'showPreview'
          ? [file.fileName, ...file.imports]
          : [],
      )
      .map(name => ({
        tag: 'link',
        injectTo: 'head',
        attrs: { rel: 'modulepreload', crossorigin: true, href: `/${name}` },
      })),
};

/** A built asset's name holds its hash, so the browser need never ask for it twice. */
const cacheAssets: Plugin = {
  name: 'cache-assets',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/assets', (_request, response, next) => {
      response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      next();
    });
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // One page with no routes: any other address is a 404.
  appType: 'mpa',
  plugins: [react(), requireAsImport, preloadApp, cacheAssets],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    ...resolve,
    alias: { '@': fromProject('src'), 'react-native': 'react-native-web' },
  },
  optimizeDeps: {
    noDiscovery: true,
    include: PREBUNDLED,
    rolldownOptions: { resolve, moduleTypes },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: fromProject('build/preview'),
    emptyOutDir: true,
    target: 'esnext',
    // For the benchmark's profiles.
    sourcemap: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
}));
