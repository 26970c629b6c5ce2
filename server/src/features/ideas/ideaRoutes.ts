import {
  IDEA_PATHS,
  ideaListQuerySchema,
  ideaParamsSchema,
  ideaSchema,
  ideaStatusSchema,
  idSchema,
  instantSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import * as z from 'zod';
import { runInTransaction } from '../../database/queries';
import { requireOperator, requireUser } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { deleteIdea, deleteVote, insertVote, listIdeas, updateIdeaStatus } from './ideaQueries';
import { saveIdea } from './ideaService';

const sortKeySchema = z.tuple([z.int32(), instantSchema, idSchema]);

export function registerIdeaRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(IDEA_PATHS.list, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { cursor, ...filter } = ideaListQuerySchema.parse(request.query);
    const ideas = await listIdeas(pool, userId, filter, decodeCursor(cursor, sortKeySchema));
    response.json(createPage(ideas, idea => [idea.voteCount, idea.createdAt, idea.id]));
  });

  router.put(IDEA_PATHS.idea, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { ideaId } = ideaParamsSchema.parse(request.params);
    const { text } = ideaSchema.parse(request.body);
    await runInTransaction(pool, client =>
      saveIdea(client, { ideaId, authorId: userId, text }, clock.getNow()),
    );
    response.sendStatus(204);
  });

  router.delete(IDEA_PATHS.idea, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { ideaId } = ideaParamsSchema.parse(request.params);
    await deleteIdea(pool, ideaId, userId);
    response.sendStatus(204);
  });

  router.put(IDEA_PATHS.vote, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { ideaId } = ideaParamsSchema.parse(request.params);
    await insertVote(pool, ideaId, userId);
    response.sendStatus(204);
  });

  router.delete(IDEA_PATHS.vote, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { ideaId } = ideaParamsSchema.parse(request.params);
    await deleteVote(pool, ideaId, userId);
    response.sendStatus(204);
  });

  router.put(IDEA_PATHS.status, async (request, response) => {
    await requireOperator(context, request);
    const { ideaId } = ideaParamsSchema.parse(request.params);
    const { status } = ideaStatusSchema.parse(request.body);
    requireFound(await updateIdeaStatus(pool, ideaId, status), 'idea');
    response.sendStatus(204);
  });
}
