import type { BlockedUser } from '@riwaq/core';
import { executeStatement, queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

export interface UserBlock {
  blockerId: string;
  blockedId: string;
}

export function listBlockedUsers(
  database: Database,
  blockerId: string,
  after: TimeSortKey,
): Promise<BlockedUser[]> {
  return queryRows(
    database,
    `SELECT id, name, user_blocks.created_at AS "blockedAt"
     FROM user_blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND ($2::timestamptz IS NULL OR (user_blocks.created_at, id) < ($2, $3))
     ORDER BY "blockedAt" DESC, id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [blockerId, ...after],
  );
}

export async function insertBlock(database: Database, block: UserBlock, now: Date): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [block.blockerId, block.blockedId, now],
  );
}

export async function deleteBlock(database: Database, block: UserBlock): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [block.blockerId, block.blockedId],
  );
}
