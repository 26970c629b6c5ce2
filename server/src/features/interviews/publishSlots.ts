import { listInterviewSlotTimes, type InterviewSlotsInput } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { isConstraintViolation, isForeignKeyViolation } from '../../database/databaseErrors';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../http/httpErrors';
import type { AgendaAccess } from './interviewAuthorization';
import { assertFutureStart, createPeriod } from './interviewPeriod';
import { listUpcomingSlots, upsertSlots } from './slotQueries';

/** Per teacher. It bounds the agenda responses, which are not paged. */
const MAX_UPCOMING_SLOT_COUNT = 200;

export async function publishSlots(
  client: PoolClient,
  access: AgendaAccess,
  input: InterviewSlotsInput,
  now: Date,
): Promise<void> {
  assertFutureStart(createPeriod(input, access.timeZone), now);
  const periods = listInterviewSlotTimes(input).map((_, index) =>
    createPeriod(input, access.timeZone, index),
  );
  try {
    await upsertSlots(client, access, periods, input.location);
  } catch (error) {
    if (isConstraintViolation(error, 'interview_slots_do_not_overlap')) {
      throw new InvalidFieldError('startTime', 'interviewSlotsOverlap');
    }
    throw isForeignKeyViolation(error) ? new NotFoundError('teacher') : error;
  }
  const slots = await listUpcomingSlots(client, access.organizationId, [access.teacherId], now);
  if (slots.length > MAX_UPCOMING_SLOT_COUNT) {
    throw new ConflictError('TOO_MANY_INTERVIEW_SLOTS', { limit: MAX_UPCOMING_SLOT_COUNT });
  }
}
