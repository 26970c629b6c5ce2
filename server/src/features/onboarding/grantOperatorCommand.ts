import { Command } from 'commander';
import { executeStatement, type Database } from '../../database/queries';
import { runWithDatabase } from '../../database/runWithDatabase';

/** Requires a verified email, because anyone can sign up with another person's address. */
export async function grantOperator(database: Database, email: string): Promise<void> {
  const rowCount = await executeStatement(
    database,
    'UPDATE users SET is_operator = true WHERE email = lower(trim($1)) AND is_email_verified',
    [email],
  );
  if (rowCount === 0) {
    throw new Error(
      `No user has verified the email ${email}. Create the account in the app and open its emailed link.`,
    );
  }
}

export const command = new Command('grant-operator')
  .description('let an existing user review registrations and claims')
  .argument('<email>', 'the email of the user’s account')
  .action(async (email: string) => {
    await runWithDatabase(pool => grantOperator(pool, email));
    console.log(`${email} is now an operator`);
  });
