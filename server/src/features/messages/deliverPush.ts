import type { ServerContext } from '../../serverContext';
import type { Delivery, DeliveryOutcome } from './deliveryQueries';

/** Keeps a payload well under the 4 kB that Apple and Google accept. */
const MAX_PUSH_BODY_LENGTH = 240;

function truncateBody(body: string): string {
  const characters = [...body];
  return characters.length > MAX_PUSH_BODY_LENGTH
    ? `${characters.slice(0, MAX_PUSH_BODY_LENGTH - 1).join('')}…`
    : body;
}

/** A failed push is not retried: the inbox and the email carry the same message. */
export async function deliverPush(
  { pushGateway, logger }: ServerContext,
  { messageId, userId, text, pushText, linkPath }: Delivery,
): Promise<DeliveryOutcome> {
  if (!pushGateway) {
    return 'skipped';
  }
  const { subject, body } = pushText ?? text;
  try {
    const data = { messageId, linkPath };
    const deviceCount = await pushGateway.send(userId, subject, truncateBody(body), data);
    return deviceCount > 0 ? 'sent' : 'skipped';
  } catch (error) {
    logger.warn({ error, messageId, userId }, 'Push delivery failed');
    return 'failed';
  }
}
