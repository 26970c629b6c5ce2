// A child process that serves the API from a seeded temporary database until its parent disconnects.
import { Router } from 'express';
import { once } from 'node:events';
import { createApp } from '../../../server/src/createApp';
import { exitWithError } from '../../../server/src/exitWithError';
import { migrateAndSeed } from '../../seed/seedDatabase';
import { createDevContext } from '../../server/createDevContext';
import { createTemporaryDatabase, dropDatabase } from '../../server/databaseAdministration';
import { findFreePort, LOOPBACK_ADDRESS } from '../../server/findFreePort';
import { createFakeClock } from '../../standIn/fakeClock';

async function main(): Promise<void> {
  const disconnection = once(process, 'disconnect');
  const clock = createFakeClock();
  const databaseUrl = await createTemporaryDatabase();
  await migrateAndSeed(databaseUrl, clock.getNow());

  const port = await findFreePort();
  const serverUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const context = createDevContext(databaseUrl, {
    clock,
    mailer: { sendEmail: async () => 'sent', close: () => undefined },
    publicUrl: serverUrl,
  });
  const server = createApp(context, Router()).listen(port, LOOPBACK_ADDRESS);
  // While Jest compiles a screen, it would miss the closing of an idle connection and reuse it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  process.send?.({ serverUrl });

  await disconnection;
  server.close().closeAllConnections();
  await context.pool.end();
  await dropDatabase(databaseUrl);
}

main().catch(exitWithError);
