import type { CurrentUser, Language } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { executeStatement, queryOptionalRow, type Database } from '../../database/queries';

export type User = Omit<CurrentUser, 'memberships'>;

interface NewUser {
  email: string;
  name: string;
  language: Language;
  passwordHash: string;
  createdAt: Date;
}

const USER_COLUMNS = `
  id, email, name, language, is_email_verified AS "isEmailVerified", is_operator AS "isOperator",
  home_mosque_id AS "homeMosqueId", premium_until AS "premiumUntil"`;

export function findUserById(database: Database, userId: string): Promise<User | undefined> {
  return queryOptionalRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return queryOptionalRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

export function findCredentials(
  database: Database,
  email: string,
): Promise<{ userId: string; passwordHash: string } | undefined> {
  return queryOptionalRow(
    database,
    'SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
}

/** Returns undefined when the email is already registered. */
export function insertUser(database: Database, user: NewUser): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (email, name, language, password_hash, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [user.email, user.name, user.language, user.passwordHash, user.createdAt],
  );
}

export async function markEmailVerified(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'UPDATE users SET is_email_verified = true WHERE id = $1', [
    userId,
  ]);
}

export async function updatePasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

/** Serializes the transactions of one user. Foreign key checks are not blocked. */
export async function lockUser(client: PoolClient, userId: string): Promise<void> {
  await executeStatement(client, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}
