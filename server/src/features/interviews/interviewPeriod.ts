import {
  MILLISECONDS_PER_MINUTE,
  toInstant,
  type InterviewProposal,
  type InterviewTime,
} from '@riwaq/core';
import { InvalidFieldError } from '../../http/httpErrors';

export type InterviewPeriod = Pick<InterviewTime, 'startsAt' | 'endsAt'>;

/** An InterviewTime. The query must join `organizations`. */
export const INTERVIEW_TIME_COLUMNS = `
  starts_at AS "startsAt", ends_at AS "endsAt",
  (starts_at AT TIME ZONE organizations.time_zone)::date AS date,
  (starts_at AT TIME ZONE organizations.time_zone)::time AS "startTime",
  (ends_at AT TIME ZONE organizations.time_zone)::time AS "endTime"`;

/** The period at `index` in a series of consecutive ones that begins at `startTime`. */
export function createPeriod(
  {
    date,
    startTime,
    durationMinutes,
  }: Pick<InterviewProposal, 'date' | 'startTime' | 'durationMinutes'>,
  timeZone: string,
  index = 0,
): InterviewPeriod {
  const durationMs = durationMinutes * MILLISECONDS_PER_MINUTE;
  const startTimestamp = toInstant(date, startTime, timeZone).getTime() + index * durationMs;
  return {
    startsAt: new Date(startTimestamp).toISOString(),
    endsAt: new Date(startTimestamp + durationMs).toISOString(),
  };
}

export function isSamePeriod(first: InterviewPeriod, second: InterviewPeriod): boolean {
  return first.startsAt === second.startsAt && first.endsAt === second.endsAt;
}

export function assertFutureStart({ startsAt }: InterviewPeriod, now: Date): void {
  if (new Date(startsAt) <= now) {
    throw new InvalidFieldError('startTime', 'interviewInPast');
  }
}
