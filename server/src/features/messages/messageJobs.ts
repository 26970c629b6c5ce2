import type { MessageChannel } from '@riwaq/core';
import { runInTransaction, type Database } from '../../database/queries';
import { enqueueJob, type Job } from '../../jobs/jobQueue';
import { deliverBatch } from './deliverBatch';
import { hasDueDeliveries } from './deliveryQueries';
import { insertAudienceReceipts, lockNextBroadcastAwaitingFanOut } from './sendQueries';

// These jobs have no payload: they find their work in the tables. Sending enqueues them, and the
// schedule picks up retries and the work of a killed worker, whose own job stays locked for hours.
const EVERY_MINUTE = '* * * * *';

/** Keeps each job short, because a worker finishes its jobs before it shuts down. */
const MAX_BATCHES_PER_JOB = 10;

function createDeliveryJob(channel: MessageChannel): Job {
  const job: Job = {
    name: `deliver_messages_by_${channel}`,
    priority: 'bulk',
    schedule: EVERY_MINUTE,
    async run(context) {
      for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_JOB; batchIndex += 1) {
        if (!(await hasDueDeliveries(context.pool, channel, context.clock.getNow()))) {
          return;
        }
        const finishedCount = await deliverBatch(context, channel);
        if (finishedCount === 0) {
          // Another job is delivering on this channel, or the mail server is down.
          return;
        }
      }
      await enqueueJob(context.pool, job, undefined);
    },
  };
  return job;
}

export const deliverEmailsJob = createDeliveryJob('email');
export const deliverPushesJob = createDeliveryJob('push');

export async function enqueueDeliveryJobs(database: Database): Promise<void> {
  await enqueueJob(database, deliverEmailsJob, undefined);
  await enqueueJob(database, deliverPushesJob, undefined);
}

/** Writes the receipts of the oldest broadcast to followers that has none yet. */
export const fanOutBroadcastJob: Job = {
  name: 'fan_out_broadcast',
  schedule: EVERY_MINUTE,
  run: ({ pool }) =>
    runInTransaction(pool, async client => {
      const broadcast = await lockNextBroadcastAwaitingFanOut(client);
      if (broadcast) {
        await insertAudienceReceipts(client, broadcast);
        await enqueueDeliveryJobs(client);
      }
    }),
};
