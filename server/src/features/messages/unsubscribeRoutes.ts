import type { Router } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../../serverContext';
import {
  findSubscriptionStatus,
  upsertNotificationPreference,
  type SubscriptionStatus,
} from './preferenceQueries';
import { renderInvalidLinkPage, renderUnsubscribePage } from './renderUnsubscribePage';
import {
  isValidUnsubscribeSignature,
  UNSUBSCRIBE_PATH,
  type Subscription,
} from './unsubscribeLinks';

async function findSignedSubscription(
  context: ServerContext,
  { signature, ...subscription }: Subscription & { signature: string },
): Promise<SubscriptionStatus | undefined> {
  return isValidUnsubscribeSignature(context, subscription, signature)
    ? findSubscriptionStatus(context.pool, subscription)
    : undefined;
}

export function registerUnsubscribeRoutes(router: Router, context: ServerContext): void {
  // PUBLIC_URL may be http, where an upgraded form submission would fail.
  router.all(
    UNSUBSCRIBE_PATH,
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
  );

  // Changes nothing, because mail scanners open every link in an email.
  router.get(UNSUBSCRIBE_PATH, async (request, response) => {
    const status = await findSignedSubscription(context, request.params);
    if (!status) {
      response.status(404).send(renderInvalidLinkPage(request));
      return;
    }
    response.send(renderUnsubscribePage(status));
  });

  // Sent by the page's button, and by a mail client's one-click unsubscribe (RFC 8058).
  router.post(UNSUBSCRIBE_PATH, async (request, response) => {
    const status = await findSignedSubscription(context, request.params);
    if (!status) {
      response.status(404).send(renderInvalidLinkPage(request));
      return;
    }
    await upsertNotificationPreference(context.pool, request.params, 'email', false);
    response.send(renderUnsubscribePage({ ...status, isSubscribed: false }));
  });
}
