import type { PostKey } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { BadRequestError, requireFound } from '../../http/httpErrors';
import { removeListing } from '../carpool/listingService';
import { deleteOffer } from '../carpool/offerQueries';
import { cancelOffersBetweenUsers } from '../carpool/offerService';
import { deleteIdea } from '../ideas/ideaQueries';
import { notifyOperators } from '../onboarding/notifyOperators';
import { insertBlock, type UserBlock } from './blockQueries';
import { findPost, upsertReport, type NewReport } from './postQueries';

export async function blockUser(client: PoolClient, block: UserBlock, now: Date): Promise<void> {
  if (block.blockerId === block.blockedId) {
    throw new BadRequestError('CANNOT_BLOCK_SELF');
  }
  await cancelOffersBetweenUsers({ client, userId: block.blockerId, now }, block.blockedId);
  await insertBlock(client, block, now);
}

export async function reportPost(
  client: PoolClient,
  postKey: PostKey,
  report: NewReport,
  now: Date,
): Promise<void> {
  const post = requireFound(await findPost(client, postKey), 'post');
  if ((await upsertReport(client, post, report, now)) > 0) {
    await notifyOperators(client);
  }
}

export async function removePost(client: PoolClient, postKey: PostKey, now: Date): Promise<void> {
  const post = await findPost(client, postKey);
  switch (post?.postType) {
    case 'idea':
      return deleteIdea(client, post.postId, post.authorId);
    case 'carpool_listing':
      return removeListing({ client, userId: post.authorId, now }, post.postId);
    case 'carpool_offer':
      return deleteOffer(client, post.postId);
  }
}
