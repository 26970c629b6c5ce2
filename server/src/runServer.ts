import type { Clock } from '@riwaq/core';
import { Router } from 'express';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createStoreClients } from './billing/createStoreClients';
import { createApp } from './createApp';
import { createLogger } from './createLogger';
import { isDatabaseUnavailable } from './database/databaseErrors';
import { migrateDatabase } from './database/migrateDatabase';
import { closePool, createPool, JOB_POOL_TIMEOUTS, REQUEST_POOL_TIMEOUTS } from './database/pool';
import { queryOptionalRow } from './database/queries';
import { runWithDatabase } from './database/runWithDatabase';
import { createSmtpMailer } from './email/mailer';
import { appLinkSettingsSchema, createAppLinkHandler } from './http/appLinkHandler';
import { closeHttpServer, createHttpServer } from './http/httpServer';
import { createWebAppHandler } from './http/webAppHandler';
import { startWorker } from './jobs/worker';
import type { ServerContext } from './serverContext';
import { readSettings, serverSettingsSchema } from './settings';

const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));

async function prepareDatabase(pool: Pool, logger: Logger): Promise<void> {
  await migrateDatabase(pool, logger);
  const blocker = await queryOptionalRow<{ reason: string }>(
    pool,
    'SELECT reason FROM production_blockers',
  );
  if (blocker) {
    throw new Error(`The database at DATABASE_URL cannot be used in production: ${blocker.reason}`);
  }
}

/**
 * graphile-worker does not await the statement that records a job's result, so a connection lost
 * during it would end the process. unlockAbandonedJobs returns such a job to the queue.
 */
function handleUnhandledRejection(error: unknown, logger: Logger): void {
  if (!isDatabaseUnavailable(error)) {
    throw error;
  }
  logger.error({ error }, 'Background statement failed');
}

/** The listeners stay, because npm forwards a signal that its child may have received already. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Runs the API, the web app and a worker, configured by the environment, until a stop signal. */
export async function runServer(clock: Clock): Promise<void> {
  const settings = readSettings(serverSettingsSchema);
  const webAppHandler = Router().use(
    createAppLinkHandler(readSettings(appLinkSettingsSchema)),
    createWebAppHandler(WEB_BUILD_DIRECTORY),
  );
  const logger = createLogger();
  const context: ServerContext = {
    pool: createPool(settings.DATABASE_URL, logger, REQUEST_POOL_TIMEOUTS),
    clock,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.EMAIL_FROM, logger),
    pushGateway: null,
    publicUrl: settings.PUBLIC_URL,
    storeClients: createStoreClients(),
    tokenSecret: settings.TOKEN_SECRET,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
  // Jobs have their own pool, so that a slow mail server holds no connection that requests need.
  const jobPool = createPool(settings.DATABASE_URL, logger, JOB_POOL_TIMEOUTS);
  await runWithDatabase(prepareDatabase);

  process.on('unhandledRejection', error => handleUnhandledRejection(error, logger));
  const stopSignal = waitForStopSignal();
  const worker = await startWorker({ ...context, pool: jobPool });
  const server = createHttpServer(createApp(context, webAppHandler));
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  logger.info({ address: server.address() }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Stopping');
  await Promise.all([closeHttpServer(server), worker.stop()]);
  context.mailer.close();
  await Promise.all([closePool(context.pool), closePool(jobPool)]);
  // An idle PDF rendering process would otherwise keep this one alive.
  process.exit(0);
}
