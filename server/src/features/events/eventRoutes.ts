import {
  EVENT_PATHS,
  eventMarkParamsSchema,
  eventParamsSchema,
  nearbyEventsQuerySchema,
  pageQuerySchema,
  todayEventsQuerySchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { findPrincipal, requireUser, requireVisibleOrganization } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { PAGE_SIZE } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { createEventPage } from './createEventPage';
import {
  findVisibleEvent,
  listBookmarkedEvents,
  listNearbyEvents,
  listTodayEvents,
  listUpcomingEvents,
} from './eventListQueries';
import { deleteMark } from './markQueries';
import { addMark } from './markService';

export function registerEventRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(EVENT_PATHS.today, async (request, response) => {
    const { userId: viewerId } = await requireUser(context, request);
    const { cursor, ...position } = todayEventsQuerySchema.parse(request.query);
    const filter = { ...position, viewerId, now: clock.getNow(), after: decodeTimeCursor(cursor) };
    response.json(createEventPage(await listTodayEvents(pool, filter)));
  });

  router.get(EVENT_PATHS.nearby, async (request, response) => {
    const { userId: viewerId } = await requireUser(context, request);
    const { cursor, ...area } = nearbyEventsQuerySchema.parse(request.query);
    const filter = { ...area, viewerId, now: clock.getNow(), after: decodeTimeCursor(cursor) };
    response.json(createEventPage(await listNearbyEvents(pool, filter)));
  });

  router.get(EVENT_PATHS.bookmarks, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await listBookmarkedEvents(pool, userId, clock.getNow()));
  });

  router.get(EVENT_PATHS.upcoming, async (request, response) => {
    const organization = await requireVisibleOrganization(context, request);
    const principal = await findPrincipal(context, request);
    const events = await listUpcomingEvents(pool, {
      organizationId: organization.id,
      viewerId: principal?.userId,
      now: clock.getNow(),
      after: decodeTimeCursor(pageQuerySchema.parse(request.query).cursor),
      limit: PAGE_SIZE + 1,
    });
    response.json(createEventPage(events));
  });

  router.get(EVENT_PATHS.detail, async (request, response) => {
    const principal = await findPrincipal(context, request);
    const { eventId } = eventParamsSchema.parse(request.params);
    response.json(requireFound(await findVisibleEvent(pool, eventId, principal?.userId), 'event'));
  });

  router.put(EVENT_PATHS.mark, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const mark = { ...eventMarkParamsSchema.parse(request.params), userId };
    await runInTransaction(pool, client => addMark(client, mark, clock.getNow()));
    response.sendStatus(204);
  });

  router.delete(EVENT_PATHS.mark, async (request, response) => {
    const { userId } = await requireUser(context, request);
    await deleteMark(pool, { ...eventMarkParamsSchema.parse(request.params), userId });
    response.sendStatus(204);
  });
}
