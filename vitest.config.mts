import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/**/*.test.{ts,tsx}', 'scripts/**/*.test.ts'],
    globals: true,
    globalSetup: 'dev/testing/server/globalSetup.ts',
    // Each file has its own database, so files can share a process and load the server once.
    isolate: false,
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
