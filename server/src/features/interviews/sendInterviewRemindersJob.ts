import { findNextInterviewReminder, isInterviewOpen } from '@riwaq/core';
import { runInTransaction } from '../../database/queries';
import type { Job } from '../../jobs/jobQueue';
import { lockInterviewsWithDueReminder, updateNextReminders } from './reminderQueries';
import { sendInterviewMessages } from './sendInterviewMessages';

/** After downtime, an interview gets one late reminder at most, and none once it has started. */
export const sendInterviewRemindersJob: Job = {
  name: 'send_interview_reminders',
  schedule: '* * * * *',
  run: ({ pool, clock }) =>
    runInTransaction(pool, async client => {
      const now = clock.getNow();
      const dueInterviews = await lockInterviewsWithDueReminder(client, now);
      const remindedInterviews = dueInterviews.filter(
        interview => isInterviewOpen(interview) && new Date(interview.startsAt) > now,
      );
      await sendInterviewMessages(client, remindedInterviews, { event: 'reminder' }, now);
      await updateNextReminders(
        client,
        dueInterviews.map(({ id, startsAt }) => ({
          id,
          nextReminderAt: findNextInterviewReminder(startsAt, now),
        })),
      );
    }),
};
