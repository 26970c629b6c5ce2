import { API_BASE_PATH } from '@riwaq/core';
import compression from 'compression';
import express, { Router, type Express, type RequestHandler } from 'express';
import { xContentTypeOptions, xFrameOptions } from 'helmet';
import { queryRow } from './database/queries';
import { SERVER_FEATURES } from './features';
import { createErrorHandler } from './http/errorHandler';
import { NotFoundError } from './http/httpErrors';
import { createRequestLogger } from './http/requestLogger';
import type { ServerContext } from './serverContext';

export function createApiRouter(context: ServerContext): Router {
  const router = Router();
  router.use(express.json({ limit: '1mb' }));
  router.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  router.get('/health', async (_request, response) => {
    response.json(await queryRow(context.pool, `SELECT 'ok' AS status`));
  });
  for (const registerRoutes of SERVER_FEATURES.flatMap(feature => feature.apiRoutes ?? [])) {
    registerRoutes(router, context);
  }
  router.use(() => {
    throw new NotFoundError('API route');
  });
  return router;
}

/** `webAppHandler` receives every request that no API or page route answers. */
export function createApp(context: ServerContext, webAppHandler: RequestHandler): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.trustedProxyCount);

  app.use(
    createRequestLogger(context.logger),
    xContentTypeOptions(),
    xFrameOptions({ action: 'deny' }),
    compression(),
  );
  app.use(API_BASE_PATH, createApiRouter(context));
  for (const registerRoutes of SERVER_FEATURES.flatMap(feature => feature.pageRoutes ?? [])) {
    registerRoutes(app, context);
  }
  app.use(webAppHandler);
  app.use(createErrorHandler(context.logger));
  return app;
}
