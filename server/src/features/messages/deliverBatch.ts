import type { MessageChannel } from '@riwaq/core';
import { runInTransaction } from '../../database/queries';
import type { ServerContext } from '../../serverContext';
import { deliverEmail } from './deliverEmail';
import { deliverPush } from './deliverPush';
import {
  listDueDeliveries,
  recordDeliveryResults,
  tryLockChannel,
  type Delivery,
  type DeliveryResult,
} from './deliveryQueries';

/** Also the most deliveries per channel that a killed worker can cause to be sent twice. */
const DELIVERY_BATCH_SIZE = 25;

const CHANNEL_SENDERS = { email: deliverEmail, push: deliverPush };

async function attemptDelivery(
  context: ServerContext,
  channel: MessageChannel,
  delivery: Delivery,
): Promise<DeliveryResult> {
  const { messageId, userId, isMuted } = delivery;
  const outcome = isMuted ? 'skipped' : await CHANNEL_SENDERS[channel](context, delivery);
  return { messageId, userId, outcome };
}

/**
 * Attempts one batch of due deliveries and returns how many reached a final outcome. If the
 * worker dies, PostgreSQL releases the channel's lock and the whole batch stays pending.
 */
export function deliverBatch(context: ServerContext, channel: MessageChannel): Promise<number> {
  const { pool, clock } = context;
  return runInTransaction(pool, async client => {
    if (!(await tryLockChannel(client, channel))) {
      return 0;
    }
    const batch = await listDueDeliveries(client, channel, clock.getNow(), DELIVERY_BATCH_SIZE);
    const results = await Promise.all(
      batch.map(delivery => attemptDelivery(context, channel, delivery)),
    );
    await recordDeliveryResults(client, channel, results, clock.getNow());
    return results.filter(result => result.outcome !== 'deferred').length;
  });
}
