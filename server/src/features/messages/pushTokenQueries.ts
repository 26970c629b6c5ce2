import { executeStatement, queryRows, type Database } from '../../database/queries';

/** Replaces the session's token, and takes `token` from any earlier session on the same device. */
export async function upsertPushToken(
  database: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
     INSERT INTO push_tokens (token, session_id)
     SELECT $2, id FROM sessions WHERE id = $1
     ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
    [sessionId, token],
  );
}

export async function listPushTokens(database: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ token: string }>(
    database,
    `SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1
     ORDER BY token`,
    [userId],
  );
  return rows.map(row => row.token);
}
