import {
  CARPOOL_PATHS,
  carpoolDecisionSchema,
  carpoolListingParamsSchema,
  carpoolListingSchema,
  carpoolListQuerySchema,
  carpoolOfferParamsSchema,
  carpoolOfferSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireUser } from '../../http/authorization';
import { createPage } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import type { CarpoolTransaction } from './carpoolTransaction';
import { listListings } from './listingQueries';
import { getListingDetail, removeListing, saveListing, setListingClosure } from './listingService';
import { decideOffer, saveOffer } from './offerService';

export function registerCarpoolRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  function runAsUser(
    userId: string,
    runWrite: (transaction: CarpoolTransaction) => Promise<void>,
  ): Promise<void> {
    return runInTransaction(pool, client => runWrite({ client, userId, now: clock.getNow() }));
  }

  router.get(CARPOOL_PATHS.listings, async (request, response) => {
    const { userId: viewerId } = await requireUser(context, request);
    const { cursor, ...filter } = carpoolListQuerySchema.parse(request.query);
    const after = decodeTimeCursor(cursor);
    const listings = await listListings(pool, { ...filter, viewerId, now: clock.getNow(), after });
    response.json(createPage(listings, listing => [listing.departsAt, listing.id]));
  });

  router.get(CARPOOL_PATHS.listing, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { listingId } = carpoolListingParamsSchema.parse(request.params);
    response.json(await getListingDetail(pool, listingId, userId));
  });

  router.put(CARPOOL_PATHS.listing, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { listingId } = carpoolListingParamsSchema.parse(request.params);
    const input = carpoolListingSchema.parse(request.body);
    await runAsUser(userId, transaction => saveListing(transaction, listingId, input));
    response.sendStatus(204);
  });

  router.delete(CARPOOL_PATHS.listing, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { listingId } = carpoolListingParamsSchema.parse(request.params);
    await runAsUser(userId, transaction => removeListing(transaction, listingId));
    response.sendStatus(204);
  });

  router.put(CARPOOL_PATHS.closure, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { listingId } = carpoolListingParamsSchema.parse(request.params);
    await runAsUser(userId, transaction => setListingClosure(transaction, listingId, true));
    response.sendStatus(204);
  });

  router.delete(CARPOOL_PATHS.closure, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { listingId } = carpoolListingParamsSchema.parse(request.params);
    await runAsUser(userId, transaction => setListingClosure(transaction, listingId, false));
    response.sendStatus(204);
  });

  router.put(CARPOOL_PATHS.offer, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const offerKey = carpoolOfferParamsSchema.parse(request.params);
    const input = carpoolOfferSchema.parse(request.body);
    await runAsUser(userId, transaction => saveOffer(transaction, offerKey, input));
    response.sendStatus(204);
  });

  router.put(CARPOOL_PATHS.offerStatus, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const offerKey = carpoolOfferParamsSchema.parse(request.params);
    const { status } = carpoolDecisionSchema.parse(request.body);
    await runAsUser(userId, transaction => decideOffer(transaction, offerKey, status));
    response.sendStatus(204);
  });
}
