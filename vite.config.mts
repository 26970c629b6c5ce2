import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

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

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };

  return {
    root: resolvePath('web'),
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
      outDir: resolvePath('dist'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 1200,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
});
