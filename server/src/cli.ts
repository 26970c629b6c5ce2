import { Command } from 'commander';
import { migrateDatabase } from './database/migrateDatabase';
import { runWithDatabase } from './database/runWithDatabase';
import { exitWithError } from './exitWithError';
import { importMosquesCommand } from './features/finder/import/importMosquesCommand';
import { grantOperatorCommand } from './features/onboarding/grantOperatorCommand';
import { previewTimetableCommand } from './features/timetableImport/previewTimetableCommand';

const program = new Command('npm run admin --').description('Riwaq operator commands');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    const migrationNames = await runWithDatabase(migrateDatabase);
    console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
  });

program.addCommand(grantOperatorCommand);
program.addCommand(importMosquesCommand);
program.addCommand(previewTimetableCommand);

program.parseAsync().catch(exitWithError);
