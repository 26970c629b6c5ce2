import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createBaseConfig } from '../vite.config.mts';

export default defineConfig(({ mode }) => ({
  ...createBaseConfig(mode),
  root: fileURLToPath(new URL('web', import.meta.url)),
}));
