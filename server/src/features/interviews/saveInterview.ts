import { findNextInterviewReminder } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { isConstraintViolation } from '../../database/databaseErrors';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { findInterview, upsertInterview, type InterviewRecord } from './interviewQueries';
import { sendInterviewMessages, type InterviewEvent } from './sendInterviewMessages';

/** Stores `record`, resets its reminders and tells the other side. */
export async function saveInterview(
  client: PoolClient,
  record: InterviewRecord,
  cause: { event: InterviewEvent; actorId: string },
  now: Date,
): Promise<void> {
  const nextReminderAt = findNextInterviewReminder(record.startsAt, now);
  try {
    requireFound(await upsertInterview(client, record, nextReminderAt), 'interview');
  } catch (error) {
    if (isConstraintViolation(error, 'teacher_interviews_do_not_overlap')) {
      throw new ConflictError('INTERVIEW_CLASH');
    }
    if (isConstraintViolation(error, 'parent_interviews_do_not_overlap')) {
      throw new ConflictError('PARENT_INTERVIEW_CLASH');
    }
    throw error;
  }
  const interview = await findInterview(client, record.organizationId, record.id);
  await sendInterviewMessages(client, [requireFound(interview, 'interview')], cause, now);
}
