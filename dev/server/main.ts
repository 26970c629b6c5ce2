import { systemClock } from '@riwaq/core';
import { Router } from 'express';
import MailDev from 'maildev';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { createServer as createViteServer } from 'vite';
import { createApp } from '../../server/src/createApp';
import { createLogger } from '../../server/src/createLogger';
import { createSmtpMailer } from '../../server/src/email/mailer';
import { exitWithError } from '../../server/src/exitWithError';
import { startWorker } from '../../server/src/jobs/worker';
import { migrateAndSeed } from '../seed/seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { createDevContext, DEV_SENDER_ADDRESS } from './createDevContext';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './databaseAdministration';
import { findFreePort, LOOPBACK_ADDRESS } from './findFreePort';

async function startMailCatcher(): Promise<{ smtpUrl: string; inboxUrl: string }> {
  const [smtpPort, webPort] = await Promise.all([findFreePort(), findFreePort()]);
  const mailDev = new MailDev({ ip: LOOPBACK_ADDRESS, smtp: smtpPort, web: webPort, silent: true });
  await promisify(mailDev.listen.bind(mailDev))();
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}?ignoreTLS=true`,
    inboxUrl: `http://${LOOPBACK_ADDRESS}:${webPort}`,
  };
}

async function main(): Promise<void> {
  await createDevDatabaseIfMissing().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/riwaq_dev, for a role with CREATEDB.`,
    );
  });
  await migrateAndSeed(DEV_DATABASE_URL, systemClock.getNow());

  const port = Number(process.env.PORT ?? 3000);
  const publicUrl = `http://localhost:${port}`;
  const { smtpUrl, inboxUrl } = await startMailCatcher();
  const context = createDevContext(DEV_DATABASE_URL, {
    clock: systemClock,
    mailer: createSmtpMailer(smtpUrl, DEV_SENDER_ADDRESS, createLogger('error')),
    publicUrl,
  });
  await startWorker(context);

  const server = createServer();
  const vite = await createViteServer({
    configFile: 'dev/vite.config.mts',
    server: { middlewareMode: true, hmr: { server } },
  });
  const devRouter = Router();
  devRouter.get('/dev/mail', (_request, response) => response.redirect(inboxUrl));
  devRouter.use(vite.middlewares);
  server
    .on('request', createApp(context, devRouter))
    .listen(port, process.env.HOST ?? LOOPBACK_ADDRESS);
  await once(server, 'listening');

  console.log(
    `Riwaq:        ${publicUrl}\nAPI:          ${publicUrl}/api\nMail catcher: ${inboxUrl}`,
  );
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, name } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(26)}${name}`);
  }
}

main().catch(exitWithError);
