import { isIdeaEditable } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { recordPost } from '../moderation/postRateLimit';
import { insertIdea, lockOwnIdea, updateIdeaText, type IdeaWrite } from './ideaQueries';

export async function saveIdea(client: PoolClient, write: IdeaWrite, now: Date): Promise<void> {
  const { isNew } = await recordPost(
    client,
    { postType: 'idea', postId: write.ideaId, authorId: write.authorId },
    now,
  );
  if (isNew) {
    await insertIdea(client, write, now);
    return;
  }
  const idea = requireFound(await lockOwnIdea(client, write), 'idea');
  if (idea.text !== write.text && !isIdeaEditable(idea)) {
    throw new ConflictError('IDEA_NOT_EDITABLE', { ideaId: idea.id });
  }
  await updateIdeaText(client, write);
}
