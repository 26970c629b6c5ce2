import {
  MESSAGE_PATHS,
  notificationPreferenceParamsSchema,
  notificationPreferenceSchema,
  pushTokenSchema,
  type NotificationPreferences,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireUser } from '../../http/authorization';
import type { ServerContext } from '../../serverContext';
import { listNotificationPreferences, upsertNotificationPreference } from './preferenceQueries';
import { upsertPushToken } from './pushTokenQueries';

export function registerPreferenceRoutes(router: Router, context: ServerContext): void {
  const { pool, pushGateway } = context;

  router.get(MESSAGE_PATHS.preferences, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const items = await listNotificationPreferences(pool, userId);
    response.json({
      items,
      isPushAvailable: pushGateway !== null,
    } satisfies NotificationPreferences);
  });

  router.put(MESSAGE_PATHS.preference, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { organizationId, channel } = notificationPreferenceParamsSchema.parse(request.params);
    const { isEnabled } = notificationPreferenceSchema.parse(request.body);
    await upsertNotificationPreference(pool, { userId, organizationId }, channel, isEnabled);
    response.sendStatus(204);
  });

  router.put(MESSAGE_PATHS.pushToken, async (request, response) => {
    const { sessionId } = await requireUser(context, request);
    const { token } = pushTokenSchema.parse(request.body);
    await upsertPushToken(pool, sessionId, token);
    response.sendStatus(204);
  });
}
