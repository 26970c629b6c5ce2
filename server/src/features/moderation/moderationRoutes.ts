import {
  MODERATION_PATHS,
  pageQuerySchema,
  postParamsSchema,
  postReportSchema,
  userBlockParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireOperator, requireUser } from '../../http/authorization';
import { createPage } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { deleteBlock, listBlockedUsers } from './blockQueries';
import { blockUser, removePost, reportPost } from './moderationService';
import { dismissReports, listReportedPosts } from './postQueries';

export function registerModerationRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.put(MODERATION_PATHS.report, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const postKey = postParamsSchema.parse(request.params);
    const report = { ...postReportSchema.parse(request.body), reporterId: userId };
    await runInTransaction(pool, client => reportPost(client, postKey, report, clock.getNow()));
    response.sendStatus(204);
  });

  router.get(MODERATION_PATHS.blocks, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    const users = await listBlockedUsers(pool, userId, decodeTimeCursor(cursor));
    response.json(createPage(users, user => [user.blockedAt, user.id]));
  });

  router.put(MODERATION_PATHS.block, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { blockedId } = userBlockParamsSchema.parse(request.params);
    await runInTransaction(pool, client =>
      blockUser(client, { blockerId: userId, blockedId }, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.delete(MODERATION_PATHS.block, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { blockedId } = userBlockParamsSchema.parse(request.params);
    await deleteBlock(pool, { blockerId: userId, blockedId });
    response.sendStatus(204);
  });

  router.get(MODERATION_PATHS.queue, async (request, response) => {
    await requireOperator(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    const posts = await listReportedPosts(pool, decodeTimeCursor(cursor));
    response.json(createPage(posts, post => [post.firstReportedAt, post.postId]));
  });

  router.delete(MODERATION_PATHS.post, async (request, response) => {
    await requireOperator(context, request);
    const postKey = postParamsSchema.parse(request.params);
    await runInTransaction(pool, client => removePost(client, postKey, clock.getNow()));
    response.sendStatus(204);
  });

  router.delete(MODERATION_PATHS.postReports, async (request, response) => {
    await requireOperator(context, request);
    await dismissReports(pool, postParamsSchema.parse(request.params));
    response.sendStatus(204);
  });
}
