import { MAX_EVENT_BOOKMARK_COUNT } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { findVisibleEvent } from './eventListQueries';
import { countUpcomingBookmarks, insertMark, type EventMark } from './markQueries';

export async function addMark(client: PoolClient, mark: EventMark, now: Date): Promise<void> {
  requireFound(await findVisibleEvent(client, mark.eventId, mark.userId), 'event');
  await insertMark(client, mark);
  if (
    mark.kind === 'bookmark' &&
    (await countUpcomingBookmarks(client, mark.userId, now)) > MAX_EVENT_BOOKMARK_COUNT
  ) {
    throw new ConflictError('EVENT_BOOKMARK_LIMIT_REACHED', { limit: MAX_EVENT_BOOKMARK_COUNT });
  }
}
