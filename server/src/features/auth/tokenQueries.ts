import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../database/queries';
import type { Principal } from './accessTokens';

export type EmailTokenPurpose = 'verify_email' | 'reset_password';

interface EmailToken {
  tokenHash: Buffer;
  email: string;
  purpose: EmailTokenPurpose;
  expiresAt: Date;
}

export function insertSession(
  database: Database,
  userId: string,
  expiresAt: Date,
): Promise<Principal> {
  return queryRow(
    database,
    `INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2)
     RETURNING id AS "sessionId", user_id AS "userId"`,
    [userId, expiresAt],
  );
}

export async function hasSession(database: Database, sessionId: string): Promise<boolean> {
  const session = await queryOptionalRow(database, 'SELECT FROM sessions WHERE id = $1', [
    sessionId,
  ]);
  return session !== undefined;
}

/** Extends the unexpired session that `tokenHash` belongs to, and locks its row. */
export function extendSession(
  database: Database,
  tokenHash: Buffer,
  now: Date,
  expiresAt: Date,
): Promise<(Principal & { generation: number }) | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE sessions SET expires_at = $3
     FROM refresh_tokens
     WHERE token_hash = $1 AND sessions.id = session_id AND expires_at > $2
     RETURNING session_id AS "sessionId", user_id AS "userId", generation`,
    [tokenHash, now, expiresAt],
  );
}

export async function insertRefreshToken(
  database: Database,
  tokenHash: Buffer,
  sessionId: string,
  generation: number,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO refresh_tokens (token_hash, session_id, generation) VALUES ($1, $2, $3)',
    [tokenHash, sessionId, generation],
  );
}

export async function deleteRefreshTokensBefore(
  database: Database,
  sessionId: string,
  generation: number,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM refresh_tokens WHERE session_id = $1 AND generation < $2',
    [sessionId, generation],
  );
}

export async function deleteSessionByToken(database: Database, tokenHash: Buffer): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM sessions USING refresh_tokens WHERE token_hash = $1 AND sessions.id = session_id',
    [tokenHash],
  );
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
    [userId, keptSessionId],
  );
}

/** Inserts nothing if the account's address has just changed from `token.email`. */
export async function insertEmailToken(database: Database, token: EmailToken): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO email_tokens (token_hash, user_id, purpose, expires_at)
     SELECT $1, id, $3, $4 FROM users WHERE email = $2 FOR SHARE`,
    [token.tokenHash, token.email, token.purpose, token.expiresAt],
  );
}

/** Deletes the token and its user's other tokens for `purpose`, so that older links stop working. */
export function consumeEmailToken(
  database: Database,
  tokenHash: Buffer,
  purpose: EmailTokenPurpose,
  now: Date,
): Promise<{ userId: string } | undefined> {
  return queryOptionalRow(
    database,
    `DELETE FROM email_tokens
     WHERE purpose = $2 AND user_id = (
       SELECT user_id FROM email_tokens WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3
     )
     RETURNING user_id AS "userId"`,
    [tokenHash, purpose, now],
  );
}

/** Without `purpose`, deletes the user's tokens for every purpose. */
export async function deleteEmailTokens(
  database: Database,
  userId: string,
  purpose?: EmailTokenPurpose,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM email_tokens WHERE user_id = $1 AND purpose = coalesce($2, purpose)',
    [userId, purpose],
  );
}

export async function deleteExpiredAuthRecords(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await executeStatement(database, 'DELETE FROM email_tokens WHERE expires_at <= $1', [now]);
  await executeStatement(database, 'DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
