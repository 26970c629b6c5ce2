// Creates the database that each browser test copies, and prints its URL.
import { exitWithError } from '../../../server/src/exitWithError';
import { migrateAndSeed } from '../../seed/seedDatabase';
import { createTemporaryDatabase } from '../../server/databaseAdministration';
import { TEST_START_TIME } from '../../standIn/fakeClock';

async function main(): Promise<void> {
  const templateUrl = await createTemporaryDatabase();
  await migrateAndSeed(templateUrl, new Date(TEST_START_TIME));
  console.log(templateUrl);
}

main().catch(exitWithError);
