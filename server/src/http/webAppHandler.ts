import express, { Router } from 'express';
import servePrecompressed from 'express-static-gzip';
import path from 'node:path';
import { NotFoundError } from './httpErrors';
import { createAppSecurityHeaders } from './securityHeaders';

const REVALIDATE_HEADERS = { 'Cache-Control': 'no-cache' };

/** Serves the web build in `directory`. Any other page URL gets index.html, which routes it. */
export function createWebAppHandler(directory: string): Router {
  const router = Router();
  router.use(createAppSecurityHeaders());
  // Only these files have a content hash in their name.
  router.use(
    '/assets',
    servePrecompressed(path.join(directory, 'assets'), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { immutable: true, maxAge: '1y' },
    }),
    () => {
      throw new NotFoundError('asset');
    },
  );
  router.use(
    express.static(directory, {
      index: false,
      setHeaders: response => response.set(REVALIDATE_HEADERS),
    }),
  );
  router.get('/{*path}', (_request, response) =>
    response.sendFile('index.html', { root: directory, headers: REVALIDATE_HEADERS }),
  );
  return router;
}
