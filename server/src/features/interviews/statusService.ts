import { isInterviewOpen, isInterviewUpcoming, type Interview } from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, requireFound } from '../../http/httpErrors';
import type { InterviewAccess } from './interviewAuthorization';
import {
  findInterview,
  listUpcomingInterviewsByStudents,
  listUpcomingInterviewsByUser,
  updateInterviewStatus,
} from './interviewQueries';
import { saveInterview } from './saveInterview';
import { sendInterviewMessages } from './sendInterviewMessages';

// Each function expects the client of runWithSchoolLock, and changes nothing when it is repeated.

async function requireInterview(
  client: PoolClient,
  { organizationId, interviewId }: InterviewAccess,
): Promise<Interview> {
  return requireFound(await findInterview(client, organizationId, interviewId), 'interview');
}

export async function confirmInterview(
  client: PoolClient,
  access: InterviewAccess,
  expectedStartsAt: string,
  now: Date,
): Promise<void> {
  const interview = await requireInterview(client, access);
  if (Date.parse(interview.startsAt) !== Date.parse(expectedStartsAt)) {
    throw new ConflictError('INTERVIEW_RESCHEDULED');
  }
  if (interview.status === 'confirmed') {
    return;
  }
  if (!isInterviewUpcoming(interview, now)) {
    throw new ConflictError('INTERVIEW_CLOSED');
  }
  await saveInterview(
    client,
    { ...interview, status: 'confirmed', parentId: access.userId },
    { event: 'confirmed', actorId: access.userId },
    now,
  );
}

async function recordCancellation(
  client: PoolClient,
  interview: Interview,
  actorId: string,
  now: Date,
): Promise<void> {
  await updateInterviewStatus(client, interview.id, 'cancelled');
  if (isInterviewUpcoming(interview, now)) {
    await sendInterviewMessages(
      client,
      [{ ...interview, status: 'cancelled' }],
      { event: 'cancelled', actorId },
      now,
    );
  }
}

export async function cancelInterview(
  client: PoolClient,
  access: InterviewAccess,
  now: Date,
): Promise<void> {
  const interview = await requireInterview(client, access);
  if (interview.status === 'done') {
    throw new ConflictError('INTERVIEW_CLOSED');
  }
  await recordCancellation(client, interview, access.userId, now);
}

/** Call it before deleting the account of `userId`. It needs no school lock. */
export async function cancelInterviewsOfUser(
  client: PoolClient,
  userId: string,
  now: Date,
): Promise<void> {
  for (const interview of await listUpcomingInterviewsByUser(client, userId, now)) {
    await recordCancellation(client, interview, userId, now);
  }
}

/** Call it when `teacherId` loses the teacher role in the school. */
export async function cancelInterviewsOfTeacher(
  client: PoolClient,
  organizationId: string,
  teacherId: string,
  now: Date,
): Promise<void> {
  for (const interview of await listUpcomingInterviewsByUser(client, teacherId, now)) {
    if (interview.organizationId === organizationId && interview.teacherId === teacherId) {
      await recordCancellation(client, interview, teacherId, now);
    }
  }
}

/** Call it when the students withdraw or graduate. */
export async function cancelInterviewsOfStudents(
  client: PoolClient,
  { organizationId, userId }: OrganizationAccess,
  studentIds: string[],
  now: Date,
): Promise<void> {
  const interviews = await listUpcomingInterviewsByStudents(
    client,
    organizationId,
    studentIds,
    now,
  );
  for (const interview of interviews) {
    await recordCancellation(client, interview, userId, now);
  }
}

export async function completeInterview(
  client: PoolClient,
  access: InterviewAccess,
): Promise<void> {
  const interview = await requireInterview(client, access);
  if (interview.status === 'done') {
    return;
  }
  if (!isInterviewOpen(interview)) {
    throw new ConflictError('INTERVIEW_CLOSED');
  }
  if (interview.date > access.today) {
    throw new ConflictError('INTERVIEW_NOT_DUE');
  }
  await updateInterviewStatus(client, interview.id, 'done');
}

/** Reverses completeInterview. */
export async function reopenInterview(client: PoolClient, access: InterviewAccess): Promise<void> {
  const { id, status, parentName } = await requireInterview(client, access);
  if (status === 'done') {
    await updateInterviewStatus(client, id, parentName === null ? 'proposed' : 'confirmed');
  }
}
