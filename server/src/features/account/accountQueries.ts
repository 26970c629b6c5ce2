import { ADMIN_ROLES, type AccountDeletionPreview, type Language } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

export async function findPasswordHash(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ passwordHash: string }>(
    database,
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1',
    [userId],
  );
  return row?.passwordHash;
}

export async function updateUserName(
  database: Database,
  userId: string,
  name: string,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET name = $2 WHERE id = $1', [userId, name]);
}

export async function updateUserLanguage(
  database: Database,
  userId: string,
  language: Language,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET language = $2 WHERE id = $1', [
    userId,
    language,
  ]);
}

/** Returns whether `email` differs from the stored address. A new address is unverified. */
export async function updateUserEmail(
  database: Database,
  userId: string,
  email: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'UPDATE users SET email = $2, is_email_verified = false WHERE id = $1 AND email <> $2',
    [userId, email],
  );
  return rowCount > 0;
}

/** Sorted, so that concurrent transactions lock the organizations in the same order. */
export async function listAdministeredOrganizationIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'SELECT organization_id AS id FROM memberships WHERE user_id = $1 AND role = ANY($2) ORDER BY id',
    [userId, ADMIN_ROLES],
  );
  return rows.map(row => row.id);
}

export function listSoleAdminOrganizations(
  database: Database,
  userId: string,
): Promise<AccountDeletionPreview['soleAdminOrganizations']> {
  return queryRows(
    database,
    `SELECT id, name, type
     FROM memberships JOIN organizations ON organizations.id = organization_id
     WHERE user_id = $1 AND role = ANY($2) AND NOT EXISTS (
       SELECT FROM memberships other
       WHERE other.organization_id = organizations.id AND other.user_id <> $1 AND other.role = ANY($2)
     )
     ORDER BY name`,
    [userId, ADMIN_ROLES],
  );
}

/** Deletes the personal messages that only `userId` received. A cascade reaches just the receipts. */
export async function deletePersonalMessages(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM messages USING message_receipts own
     WHERE own.user_id = $1 AND own.message_id = messages.id AND audience IS NULL AND NOT EXISTS (
       SELECT FROM message_receipts WHERE message_id = messages.id AND user_id <> $1
     )`,
    [userId],
  );
}

/** Foreign keys delete the user's own rows and detach an organization's records. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM users WHERE id = $1', [userId]);
}
