import {
  createTextSchema,
  idSchema,
  listingDecisionSchema,
  listingRequestParamsSchema,
  listingRequestQuerySchema,
  listingSearchSchema,
  listingStatusChangeSchema,
  OPERATOR_PATHS,
  organizationParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import * as z from 'zod';
import { runInTransaction } from '../../database/queries';
import { requireOperator } from '../../http/authorization';
import { createPage, decodeCursor } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { searchListings } from './listingQueries';
import { listPendingRequests } from './listingRequestQueries';
import { countPendingReviews } from './operatorQueries';
import { changeListingStatus, decideListingRequest } from './operatorService';

const listingSortKeySchema = z.tuple([createTextSchema(500), idSchema]);

export function registerOperatorRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(OPERATOR_PATHS.requestCounts, async (request, response) => {
    await requireOperator(context, request);
    response.json(await countPendingReviews(pool));
  });

  router.get(OPERATOR_PATHS.requests, async (request, response) => {
    await requireOperator(context, request);
    const { kind, cursor } = listingRequestQuerySchema.parse(request.query);
    const rows = await listPendingRequests(pool, kind, decodeTimeCursor(cursor));
    response.json(createPage(rows, ({ submittedAt, id }) => [submittedAt, id]));
  });

  router.put(OPERATOR_PATHS.decision, async (request, response) => {
    await requireOperator(context, request);
    const { requestId } = listingRequestParamsSchema.parse(request.params);
    const decision = listingDecisionSchema.parse(request.body);
    await runInTransaction(pool, client => decideListingRequest(client, requestId, decision));
    response.sendStatus(204);
  });

  router.get(OPERATOR_PATHS.listings, async (request, response) => {
    await requireOperator(context, request);
    const { cursor, ...filter } = listingSearchSchema.parse(request.query);
    const after = decodeCursor(cursor, listingSortKeySchema);
    const listings = await searchListings(pool, { ...filter, after });
    response.json(createPage(listings, ({ name, id }) => [name, id]));
  });

  router.put(OPERATOR_PATHS.listingStatus, async (request, response) => {
    await requireOperator(context, request);
    const { organizationId } = organizationParamsSchema.parse(request.params);
    const change = listingStatusChangeSchema.parse(request.body);
    await runInTransaction(pool, client => changeListingStatus(client, organizationId, change));
    response.sendStatus(204);
  });
}
