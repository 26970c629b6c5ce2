import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase } from '../../dev/server/databaseAdministration';

const runCommand = promisify(exec);

export default async function prepareBrowserTests() {
  // Server code runs under tsx, because Playwright's loader compiles JSX for its own test runner.
  const [{ stdout }] = await Promise.all([
    runCommand('npx tsx dev/testing/server/createSeededTemplate.ts'),
    runCommand(`npx vite build --outDir "${path.resolve('build/web/production')}"`),
    runCommand(
      `npx vite build --config dev/vite.config.mts --outDir "${path.resolve('build/web/development')}"`,
    ),
  ]);
  process.env.TEMPLATE_DATABASE_URL = stdout.trim();
  return () => dropDatabase(stdout.trim());
}
