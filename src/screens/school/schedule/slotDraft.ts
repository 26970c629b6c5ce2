import {
  toMinuteOfDay,
  toWallClockTime,
  type ScheduleSlot,
  type ScheduleSlotInput,
  type WallClockTime,
} from '@riwaq/core';
import type { ScheduleOwner } from './scheduleDays';

const DEFAULT_DURATION_MINUTES = 45;

/** A SlotSheet's initial values. Only an existing slot has an id. */
export type SlotDraft = ScheduleSlotInput & { id?: string };

export function getDefaultEndTime(startTime: WallClockTime): WallClockTime {
  return toWallClockTime(toMinuteOfDay(startTime) + DEFAULT_DURATION_MINUTES);
}

/** A new slot for `owner`, which starts when `previousSlot` ends. */
export function createSlotDraft(
  termId: string,
  owner: ScheduleOwner,
  weekday: number,
  previousSlot?: ScheduleSlot,
): SlotDraft {
  const startTime = previousSlot?.endTime;
  return {
    termId,
    sectionId: owner.kind === 'section' ? owner.id : '',
    subjectId: '',
    teacherId: owner.kind === 'teacher' ? owner.id : null,
    weekday,
    startTime: startTime ?? '',
    endTime: startTime ? getDefaultEndTime(startTime) : '',
  };
}
