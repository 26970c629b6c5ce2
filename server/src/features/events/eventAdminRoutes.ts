import {
  ADMIN_ROLES,
  EVENT_PATHS,
  eventParamsSchema,
  eventSchema,
  eventScopeSchema,
  managedEventsQuerySchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { runInTransaction } from '../../database/queries';
import { requireRole } from '../../http/authorization';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { createEventPage } from './createEventPage';
import { listManagedEvents } from './eventListQueries';
import { cancelEvent, removeEvent, saveEvent } from './eventService';

export function registerEventAdminRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(EVENT_PATHS.managedList, async (request, response) => {
    const { organizationId, userId } = await requireRole(context, request, ADMIN_ROLES);
    const { cursor, ...filter } = managedEventsQuerySchema.parse(request.query);
    const events = await listManagedEvents(pool, {
      ...filter,
      organizationId,
      viewerId: userId,
      now: clock.getNow(),
      after: decodeTimeCursor(cursor),
    });
    response.json(createEventPage(events));
  });

  router.put(EVENT_PATHS.managedEvent, async (request, response) => {
    const access = await requireRole(context, request, ADMIN_ROLES);
    const { eventId } = eventParamsSchema.parse(request.params);
    const input = eventSchema.parse(request.body);
    await runInTransaction(pool, client =>
      saveEvent({ client, access, now: clock.getNow() }, eventId, input),
    );
    response.sendStatus(204);
  });

  router.put(EVENT_PATHS.cancellation, async (request, response) => {
    const access = await requireRole(context, request, ADMIN_ROLES);
    const { eventId } = eventParamsSchema.parse(request.params);
    const { scope } = eventScopeSchema.parse(request.body ?? {});
    await runInTransaction(pool, client =>
      cancelEvent({ client, access, now: clock.getNow() }, eventId, scope),
    );
    response.sendStatus(204);
  });

  router.delete(EVENT_PATHS.managedEvent, async (request, response) => {
    const access = await requireRole(context, request, ADMIN_ROLES);
    const { eventId } = eventParamsSchema.parse(request.params);
    const { scope } = eventScopeSchema.parse(request.query);
    await runInTransaction(pool, client =>
      removeEvent({ client, access, now: clock.getNow() }, eventId, scope),
    );
    response.sendStatus(204);
  });
}
