import { REVIEW_QUEUES } from '@riwaq/core';
import type { Database } from '../../database/queries';
import { sendActionEmail } from '../../email/sendActionEmail';
import { enqueueThrottledJob, type Job } from '../../jobs/jobQueue';
import { countPendingReviews, listOperators } from './operatorQueries';
import { createReviewTexts } from './reviewEmailTexts';

/** Any user can report a post, so a burst of reports must share one email. */
const REVIEW_EMAIL_DELAY_MINUTES = 5;

export const sendReviewEmailsJob: Job = {
  name: 'send_review_emails',
  async run({ pool, mailer, publicUrl }) {
    const counts = await countPendingReviews(pool);
    const firstQueue = REVIEW_QUEUES.find(queue => counts[queue] > 0);
    if (!firstQueue) {
      return;
    }
    const url = `${publicUrl}/operator?view=${firstQueue}`;
    for (const operator of await listOperators(pool)) {
      await sendActionEmail(mailer, operator, createReviewTexts(counts), url);
    }
  },
};

/** Call it in the transaction that adds to a review queue. */
export function notifyOperators(database: Database): Promise<void> {
  return enqueueThrottledJob(database, sendReviewEmailsJob, REVIEW_EMAIL_DELAY_MINUTES);
}
