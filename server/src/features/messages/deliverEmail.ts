import type { ServerContext } from '../../serverContext';
import type { Delivery, DeliveryOutcome } from './deliveryQueries';
import { renderMessageEmail } from './renderMessageEmail';

/** About four days of backoff, the time that RFC 5321 gives a mail server to recover. */
const MAX_ATTEMPT_COUNT = 190;

export async function deliverEmail(
  context: ServerContext,
  delivery: Delivery,
): Promise<DeliveryOutcome> {
  const { messageId, userId, attemptCount, isEmailVerified } = delivery;
  if (!isEmailVerified) {
    return 'skipped';
  }
  try {
    const status = await context.mailer.sendEmail(renderMessageEmail(context, delivery));
    return status === 'sent' ? 'sent' : 'failed';
  } catch (error) {
    context.logger.warn({ error, messageId, userId, attemptCount }, 'Email delivery failed');
    return attemptCount + 1 < MAX_ATTEMPT_COUNT ? 'deferred' : 'failed';
  }
}
