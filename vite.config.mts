import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { constants as zlibConstants } from 'node:zlib';
import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

// React Native libraries ship their browser code in .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
// react-native-animatable ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Shared with the dev entry point, in dev/web. */
export function createBaseConfig(mode: string): UserConfig {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };

  return {
    publicDir: resolvePath('web/public'),
    cacheDir: resolvePath('build/vite-cache'),
    envDir: resolvePath('.'),
    envPrefix: 'GOOGLE_MAPS_WEB_',
    define,
    plugins: [react()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define }, moduleTypes },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 1200,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
}

const releaseConfig: UserConfig = {
  root: resolvePath('web'),
  plugins: [
    VitePWA({
      strategies: 'injectManifest',
      srcDir: '.',
      filename: 'serviceWorker.ts',
      injectRegister: false,
      manifest: false,
      injectManifest: {
        globPatterns: ['**/*.{html,js,css,woff2,svg,webmanifest}'],
        rollupFormat: 'iife',
      },
    }),
    compression({
      include: /assets\/.+\.(js|css)$/,
      algorithms: [
        'gzip',
        defineAlgorithm('brotliCompress', { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 10 } }),
      ],
      logLevel: 'silent',
    }),
  ],
  build: {
    outDir: resolvePath('dist'),
    rolldownOptions: {
      input: {
        index: resolvePath('web/index.html'),
        display: resolvePath('web/display.html'),
        outletCountdown: resolvePath('web/outletCountdown.ts'),
      },
      output: {
        // The server's own pages load outletCountdown.js, so its name has no content hash.
        entryFileNames: ({ name }) =>
          name === 'outletCountdown' ? '[name].js' : 'assets/[name]-[hash].js',
      },
    },
  },
};

export default defineConfig(({ mode }) => mergeConfig(createBaseConfig(mode), releaseConfig));
