import { systemClock } from '@riwaq/core';
import { Router } from 'express';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import { createStoreClients } from './billing/createStoreClients';
import { createApp } from './createApp';
import { createLogger } from './createLogger';
import { migrateDatabase } from './database/migrateDatabase';
import { createPool } from './database/pool';
import { queryOptionalRow } from './database/queries';
import { createSmtpMailer } from './email/mailer';
import { exitWithError } from './exitWithError';
import { appLinkSettingsSchema, createAppLinkHandler } from './http/appLinkHandler';
import { createWebAppHandler } from './http/webAppHandler';
import { startWorker } from './jobs/worker';
import type { ServerContext } from './serverContext';
import { readSettings, serverSettingsSchema } from './settings';

const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));

async function assertProductionDatabase(pool: Pool): Promise<void> {
  const blocker = await queryOptionalRow<{ reason: string }>(
    pool,
    'SELECT reason FROM production_blockers',
  );
  if (blocker) {
    throw new Error(`The database at DATABASE_URL cannot be used in production: ${blocker.reason}`);
  }
}

async function main(): Promise<void> {
  const settings = readSettings(serverSettingsSchema);
  const webAppHandler = Router().use(
    createAppLinkHandler(readSettings(appLinkSettingsSchema)),
    createWebAppHandler(WEB_BUILD_DIRECTORY),
  );
  const logger = createLogger();
  const context: ServerContext = {
    pool: createPool(settings.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.EMAIL_FROM),
    pushGateway: null,
    publicUrl: settings.PUBLIC_URL,
    storeClients: createStoreClients(),
    tokenSecret: settings.TOKEN_SECRET,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
  await migrateDatabase(context.pool, logger);
  await assertProductionDatabase(context.pool);

  const worker = await startWorker(context);
  const server = createApp(context, webAppHandler).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([once(server.close(), 'close'), worker.stop()]);
  context.mailer.close();
  await context.pool.end();
}

main().catch(exitWithError);
