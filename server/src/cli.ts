import { Command } from 'commander';
import { migrateDatabase } from './database/migrateDatabase';
import { runWithDatabase } from './database/runWithDatabase';
import { exitWithError } from './exitWithError';
import { SERVER_FEATURES } from './features';

const program = new Command('npm run admin --').description('Riwaq operator commands');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    const migrationNames = await runWithDatabase(migrateDatabase);
    console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
  });

for (const command of SERVER_FEATURES.flatMap(feature => feature.commands ?? [])) {
  program.addCommand(command);
}

program.parseAsync().catch(exitWithError);
