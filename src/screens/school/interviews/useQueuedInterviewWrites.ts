import type { Interview, InterviewBooking, InterviewSlot } from '@riwaq/core';
import { useAppSelector } from '../../../store/storeHooks';

/** True while a change to `interview` waits in the write queue. */
export function useIsInterviewWaiting({ id }: Interview): boolean {
  return useAppSelector(state =>
    state.writeQueue.writes.some(write => !write.error && write.path.includes(id)),
  );
}

/** Those of `slots` whose booking for `studentId` waits in the write queue. */
export function useRequestedSlots(slots: InterviewSlot[], studentId: string): InterviewSlot[] {
  const writes = useAppSelector(state => state.writeQueue.writes);
  const bookings = writes
    .filter(write => !write.error && write.path.endsWith('/booking'))
    .map(write => write.body as InterviewBooking);
  return slots.filter(slot =>
    bookings.some(booking => booking.slotId === slot.id && booking.studentId === studentId),
  );
}
