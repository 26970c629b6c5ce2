import express, { Router } from 'express';
import path from 'node:path';

/** Serves the web build in `directory`. Any other page URL gets index.html, which routes it. */
export function createWebAppHandler(directory: string): Router {
  const router = Router();
  router.use(
    '/assets',
    express.static(path.join(directory, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  );
  router.use(express.static(directory, { index: false }));
  router.get('/{*path}', (_request, response) =>
    response.sendFile('index.html', { root: directory }),
  );
  return router;
}
