import { MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE, type PostType } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError } from '../../http/httpErrors';
import { lockUser } from '../auth/userQueries';
import { countPostsSince, insertPostLogEntry, type AuthoredPost } from './postQueries';

const HOURLY_POST_LIMITS: Record<PostType, number> = {
  idea: 5,
  carpool_listing: 10,
  carpool_offer: 20,
};

/**
 * Counts a post's first write towards the author's limit; an edit or a replay has `isNew` false.
 * The refusal is a 409, because the app's write queue would retry a 429 and delay later writes.
 */
export async function recordPost(
  client: PoolClient,
  post: AuthoredPost,
  now: Date,
): Promise<{ isNew: boolean }> {
  // The row lock serializes concurrent posts by one author.
  await lockUser(client, post.authorId);
  if ((await insertPostLogEntry(client, post, now)) === 0) {
    return { isNew: false };
  }
  const limit = HOURLY_POST_LIMITS[post.postType];
  const windowStart = new Date(now.getTime() - MILLISECONDS_PER_HOUR);
  const { postCount, firstPostedAt } = await countPostsSince(client, post, windowStart);
  if (postCount > limit) {
    const retryAfterMs = Date.parse(firstPostedAt) - windowStart.getTime();
    throw new ConflictError('POST_LIMIT_REACHED', {
      limit,
      retryAfterMinutes: Math.ceil(retryAfterMs / MILLISECONDS_PER_MINUTE),
    });
  }
  return { isNew: true };
}
