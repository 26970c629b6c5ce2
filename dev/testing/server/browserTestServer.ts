// The server process of one Playwright worker. Arguments: template database URL, web directory.
import express, { Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from '../../../server/src/createApp';
import { createLogger } from '../../../server/src/createLogger';
import { closePool } from '../../../server/src/database/pool';
import { createSmtpMailer } from '../../../server/src/email/mailer';
import { findUserByEmail } from '../../../server/src/features/auth/userQueries';
import { requireFound } from '../../../server/src/http/httpErrors';
import { createWebAppHandler } from '../../../server/src/http/webAppHandler';
import { JOBS, startWorker } from '../../../server/src/jobs/worker';
import { createDevContext, DEV_SENDER_ADDRESS } from '../../server/createDevContext';
import { createTemporaryDatabase, dropDatabase } from '../../server/databaseAdministration';
import { findFreePort, LOOPBACK_ADDRESS } from '../../server/findFreePort';
import { createFakeClock } from '../../standIn/fakeClock';
import { createSmtpCatcher } from './smtpCatcher';

const [templateUrl, webDirectory = ''] = process.argv.slice(2);

/** Serves a fresh copy of the seeded database from the parent's "start" message to its "stop". */
async function serveOneTest(): Promise<void> {
  const [databaseUrl, port, catcher] = await Promise.all([
    createTemporaryDatabase(templateUrl),
    findFreePort(),
    createSmtpCatcher(),
  ]);
  await catcher.start();
  const clock = createFakeClock();
  const context = createDevContext(databaseUrl, {
    clock,
    mailer: createSmtpMailer(catcher.smtpUrl, DEV_SENDER_ADDRESS, createLogger('error')),
    publicUrl: `http://localhost:${port}`,
  });

  const router = Router().use('/test', express.json());
  router.post('/test/clock', (request, response) => {
    clock.setTime(request.body.isoTime);
    response.json(null);
  });
  router.post('/test/job', async (request, response) => {
    await requireFound(
      JOBS.find(job => job.name === request.body.name),
      'job',
    ).run(context, undefined as never);
    response.json(null);
  });
  router.post('/test/sql', async (request, response) => {
    response.json((await context.pool.query(request.body.sql, request.body.values)).rows ?? []);
  });
  router.post('/test/emails', (_request, response) => response.json(catcher.emails));
  router.post('/test/pushes', async (request, response) => {
    const user = requireFound(await findUserByEmail(context.pool, request.body.email), 'user');
    response.json(context.pushGateway.listPushes(user.id));
  });
  let webAppHandler = createWebAppHandler(webDirectory);
  router.post('/test/release', (request, response) => {
    webAppHandler = createWebAppHandler(request.body.directory);
    response.json(null);
  });
  router.use((request, response, next) => webAppHandler(request, response, next));

  const server = createServer(createApp(context, router)).listen(port, LOOPBACK_ADDRESS);
  const [worker] = await Promise.all([startWorker(context), once(server, 'listening')]);
  process.send?.(context.publicUrl);
  await once(process, 'message');

  server.close().closeAllConnections();
  await worker.stop();
  context.mailer.close();
  // Requests that were in flight fail once the pool ends.
  context.logger.level = 'silent';
  await Promise.all([catcher.stop(), closePool(context.pool)]);
  await dropDatabase(databaseUrl);
  process.send?.('stopped');
}

process.on('message', message => message === 'start' && serveOneTest());
process.on('disconnect', () => process.exit());
