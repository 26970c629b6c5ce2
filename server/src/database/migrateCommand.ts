import { Command } from 'commander';
import { migrateDatabase } from './migrateDatabase';
import { runWithDatabase } from './runWithDatabase';

export const command = new Command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    const migrationNames = await runWithDatabase(migrateDatabase);
    console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
  });
