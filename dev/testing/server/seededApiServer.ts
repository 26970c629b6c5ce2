// A child process that serves the API from a seeded temporary database until its parent disconnects.
import { Router } from 'express';
import { once } from 'node:events';
import type { Pool } from 'pg';
import { createApp } from '../../../server/src/createApp';
import { queryRow } from '../../../server/src/database/queries';
import { exitWithError } from '../../../server/src/exitWithError';
import { createSeedListingId } from '../../seed/seedCarpool';
import { migrateAndSeed } from '../../seed/seedDatabase';
import { SEED_EXAM_IDS } from '../../seed/seedExams';
import { SEED_MOSQUE_ID } from '../../seed/seedIds';
import { SEED_STUDENT_IDS } from '../../seed/studentList';
import { TEST_LOGINS } from '../../seed/testLogins';
import { createDevContext } from '../../server/createDevContext';
import { createTemporaryDatabase, dropDatabase } from '../../server/databaseAdministration';
import { findFreePort, LOOPBACK_ADDRESS } from '../../server/findFreePort';
import { createFakeClock } from '../../standIn/fakeClock';

/** A seeded value for each parameter in the app's route paths, except organizationId. */
async function findRouteParameters(pool: Pool): Promise<Record<string, string>> {
  const ids = await queryRow<Record<string, string>>(
    pool,
    `SELECT student_id AS "studentId", section_id AS "sectionId", class_id AS "classId",
       (SELECT min(id::text) FROM subjects WHERE class_id = sections.class_id) AS "subjectId",
       (SELECT min(id::text) FROM assignments WHERE section_id = sections.id) AS "assignmentId",
       (SELECT min(id::text) FROM fee_charges WHERE student_id = $1) AS "chargeId",
       (SELECT min(id::text) FROM library_items) AS "itemId",
       (SELECT min(id::text) FROM events WHERE organization_id = $2) AS "eventId",
       (SELECT min(message_id::text) FROM message_receipts WHERE user_id = $3) AS "messageId"
     FROM enrolments JOIN sections ON sections.id = section_id
     WHERE student_id = $1 AND upper_inf(period)`,
    [SEED_STUDENT_IDS.aisha, SEED_MOSQUE_ID, TEST_LOGINS.member.id],
  );
  return {
    ...ids,
    examId: SEED_EXAM_IDS.recent,
    listingId: createSeedListingId('Bow Road'),
    surah: '1',
  };
}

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
  process.send?.({ serverUrl, routeParameters: await findRouteParameters(context.pool) });

  await disconnection;
  server.close().closeAllConnections();
  await context.pool.end();
  await dropDatabase(databaseUrl);
}

main().catch(exitWithError);
