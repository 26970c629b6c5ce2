import { Command } from 'commander';
import { executeStatement, type Database } from '../../database/queries';
import { runWithDatabase } from '../../database/runWithDatabase';

export async function grantOperator(database: Database, email: string): Promise<void> {
  const rowCount = await executeStatement(
    database,
    'UPDATE users SET is_operator = true WHERE email = lower(trim($1))',
    [email],
  );
  if (rowCount === 0) {
    throw new Error(`No user has the email ${email}. Create the account in the app first.`);
  }
}

export const command = new Command('grant-operator')
  .description('let an existing user review registrations and claims')
  .argument('<email>', 'the email of the user’s account')
  .action(async (email: string) => {
    await runWithDatabase(pool => grantOperator(pool, email));
    console.log(`${email} is now an operator`);
  });
