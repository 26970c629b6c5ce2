import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { enqueueJob } from '../../jobs/jobQueue';
import { enqueueDeliveryJobs, fanOutBroadcastJob } from './messageJobs';
import type { Broadcast, OutgoingMessage, PersonalMessage } from './outgoingMessage';
import { insertAudienceReceipts, insertMessages, insertPersonalReceipts } from './sendQueries';

async function sendBroadcast(client: PoolClient, broadcast: Broadcast, now: Date): Promise<void> {
  const message = { ...broadcast, id: broadcast.id ?? randomUUID() };
  const insertedIds = await insertMessages(client, [message], now);
  if (insertedIds.size === 0) {
    return;
  }
  if (message.audience === 'followers') {
    // Followers can be too many for one request. Follows are dated, so the job can tell who
    // followed at `now`. The other audiences have no history, and are resolved here.
    await enqueueJob(client, fanOutBroadcastJob, undefined);
    return;
  }
  await insertAudienceReceipts(client, { ...message, sentAt: now.toISOString() });
  await enqueueDeliveryJobs(client);
}

/** Sends any number of personal messages with a fixed number of queries. */
export async function sendPersonalMessages(
  client: PoolClient,
  personalMessages: PersonalMessage[],
  now: Date,
): Promise<void> {
  const messages = personalMessages.map(message => ({ ...message, id: randomUUID() }));
  const insertedIds = await insertMessages(client, messages, now);
  if (insertedIds.size === 0) {
    return;
  }
  const insertedMessages = messages.filter(message => insertedIds.has(message.id));
  await insertPersonalReceipts(client, insertedMessages);
  await enqueueDeliveryJobs(client);
}

/** Pass the transaction's client, so that the message exists exactly when its cause commits. */
export function sendMessage(
  client: PoolClient,
  message: OutgoingMessage,
  now: Date,
): Promise<void> {
  return 'audience' in message
    ? sendBroadcast(client, message, now)
    : sendPersonalMessages(client, [message], now);
}
