import { MILLISECONDS_PER_MINUTE } from '../time/clock';
import { toMinuteOfDay, toWallClockTime, type WallClockTime } from '../time/wallClockTime';
import type { Interview } from './interviewApi';

/** Earliest reminder first. */
const REMINDER_LEAD_MINUTES = [24 * 60, 60];

interface SlotSeries {
  startTime: WallClockTime;
  endTime: WallClockTime;
  durationMinutes: number;
}

/** Consecutive slots from `startTime`. One that would run past `endTime` is left out. */
export function listInterviewSlotTimes({
  startTime,
  endTime,
  durationMinutes,
}: SlotSeries): WallClockTime[] {
  const startMinute = toMinuteOfDay(startTime);
  const length = Math.floor((toMinuteOfDay(endTime) - startMinute) / durationMinutes);
  return Array.from({ length }, (_, index) =>
    toWallClockTime(startMinute + index * durationMinutes),
  );
}

/** The first reminder after `now`, so one that is already past is skipped. */
export function findNextInterviewReminder(startsAt: string, now: Date): Date | undefined {
  return REMINDER_LEAD_MINUTES.map(
    leadMinutes => new Date(Date.parse(startsAt) - leadMinutes * MILLISECONDS_PER_MINUTE),
  ).find(reminderTime => reminderTime > now);
}

/** An open interview can still be rescheduled or cancelled. */
export function isInterviewOpen({ status }: Pick<Interview, 'status'>): boolean {
  return status === 'proposed' || status === 'confirmed';
}

export function isInterviewUpcoming(
  interview: Pick<Interview, 'status' | 'endsAt'>,
  now: Date,
): boolean {
  return isInterviewOpen(interview) && new Date(interview.endsAt) > now;
}
