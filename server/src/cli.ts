import { Command } from 'commander';
import { exitWithError } from './exitWithError';

// Loading a module takes longer than most commands run, so only the named command is imported.
const COMMAND_IMPORTS: Record<string, () => Promise<{ command: Command }>> = {
  migrate: () => import('./database/migrateCommand'),
  'grant-operator': () => import('./features/onboarding/grantOperatorCommand'),
  'import-mosques': () => import('./features/finder/import/importMosquesCommand'),
  'preview-timetable': () => import('./features/timetableImport/previewTimetableCommand'),
};

async function runProgram(commandName = ''): Promise<void> {
  const program = new Command('npm run admin --').description('Riwaq operator commands');
  const namedImport = COMMAND_IMPORTS[commandName];
  for (const importCommand of namedImport ? [namedImport] : Object.values(COMMAND_IMPORTS)) {
    program.addCommand((await importCommand()).command);
  }
  await program.parseAsync();
}

runProgram(process.argv[2]).catch(exitWithError);
