import {
  isInterviewOpen,
  isInterviewUpcoming,
  type Interview,
  type InterviewBooking,
  type InterviewProposal,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../http/httpErrors';
import type { AgendaAccess } from './interviewAuthorization';
import { assertFutureStart, createPeriod, isSamePeriod } from './interviewPeriod';
import { findInterview, listStudentInterviews, updateInterviewDetails } from './interviewQueries';
import { saveInterview } from './saveInterview';
import { sendInterviewMessages } from './sendInterviewMessages';
import { findUpcomingSlot, listStudentTeacherIds } from './slotQueries';

// Each function expects the client of runWithSchoolLock. Without that lock, concurrent inserts
// under an exclusion constraint can deadlock instead of reporting the violation.

type InterviewKey = Pick<Interview, 'id' | 'organizationId' | 'teacherId' | 'studentId'>;

/** Undefined for a new `id`. */
async function findReschedulableInterview(
  client: PoolClient,
  key: InterviewKey,
): Promise<Interview | undefined> {
  const interview = await findInterview(client, key.organizationId, key.id);
  if (!interview) {
    return undefined;
  }
  if (interview.teacherId !== key.teacherId || interview.studentId !== key.studentId) {
    throw new NotFoundError('interview');
  }
  if (!isInterviewOpen(interview)) {
    throw new ConflictError('INTERVIEW_CLOSED');
  }
  return interview;
}

/** Creates a proposal or edits an interview. A new time needs a parent's confirmation again. */
export async function proposeInterview(
  client: PoolClient,
  { organizationId, teacherId, timeZone, userId: actorId }: AgendaAccess,
  id: string,
  proposal: InterviewProposal,
  now: Date,
): Promise<void> {
  const { studentId, location, note } = proposal;
  const key = { id, organizationId, teacherId, studentId };
  const interview = await findReschedulableInterview(client, key);
  const teacherIds = await listStudentTeacherIds(client, organizationId, studentId);
  if (!interview && !teacherIds.includes(teacherId)) {
    throw new InvalidFieldError('studentId', 'studentNotTaught');
  }

  const period = createPeriod(proposal, timeZone);
  if (interview && isSamePeriod(interview, period)) {
    await updateInterviewDetails(client, id, proposal);
    if (location !== interview.location) {
      const movedInterview = { ...interview, location, note };
      await sendInterviewMessages(client, [movedInterview], { event: 'moved', actorId }, now);
    }
    return;
  }
  assertFutureStart(period, now);
  await saveInterview(
    client,
    { ...key, ...period, location, note, status: 'proposed', parentId: null },
    { event: interview ? 'moved' : 'proposed', actorId },
    now,
  );
}

/** Books a slot, or moves the interview `id` to another slot of the same teacher. */
export async function bookInterview(
  client: PoolClient,
  { organizationId, userId }: OrganizationAccess,
  id: string,
  { slotId, studentId, note }: InterviewBooking,
  now: Date,
): Promise<void> {
  const teacherIds = await listStudentTeacherIds(client, organizationId, studentId);
  const slot = await findUpcomingSlot(client, organizationId, teacherIds, slotId, now);
  if (!slot) {
    throw new ConflictError('INTERVIEW_SLOT_UNAVAILABLE');
  }
  const { teacherId, teacherName, startsAt, endsAt, location } = slot;
  const key = { id, organizationId, teacherId, studentId };
  const interview = await findReschedulableInterview(client, key);
  if (interview?.status === 'confirmed' && isSamePeriod(interview, slot)) {
    return;
  }
  await saveInterview(
    client,
    { ...key, startsAt, endsAt, location, note, status: 'confirmed', parentId: userId },
    { event: interview ? 'moved' : 'booked', actorId: userId },
    now,
  );

  // Checked after saving, so that a slot that is taken is always reported as a clash.
  const studentInterviews = await listStudentInterviews(client, studentId);
  const hasOtherInterview = studentInterviews.some(
    other => other.id !== id && other.teacherId === teacherId && isInterviewUpcoming(other, now),
  );
  if (!interview && hasOtherInterview) {
    throw new ConflictError('INTERVIEW_ALREADY_BOOKED', { teacherName });
  }
}
