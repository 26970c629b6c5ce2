import type { ScheduleSlotInput, SchoolRecordKey, TermSchedule } from '@riwaq/core';
import type { Pool } from 'pg';
import { isConstraintViolation } from '../../database/databaseErrors';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { findTermById } from '../school/structureQueries';
import { listSubstitutions } from './delegationQueries';
import { findOverlappingSlot, listSlotsByTerms, upsertSlot } from './slotQueries';

export async function getTermSchedule(
  pool: Pool,
  organizationId: string,
  termId: string,
): Promise<TermSchedule> {
  const term = requireFound(await findTermById(pool, organizationId, termId), 'term');
  const [slots, substitutions] = await Promise.all([
    listSlotsByTerms(pool, organizationId, [termId]),
    listSubstitutions(pool, organizationId, term.startDate),
  ]);
  return { slots, substitutions };
}

export function filterScheduleBySection(schedule: TermSchedule, sectionId: string): TermSchedule {
  const slots = schedule.slots.filter(slot => slot.sectionId === sectionId);
  const substitutions = schedule.substitutions.filter(({ absentTeacherId }) =>
    slots.some(slot => slot.teacherId === absentTeacherId),
  );
  return { slots, substitutions };
}

export async function saveSlot(
  pool: Pool,
  key: SchoolRecordKey,
  slot: ScheduleSlotInput,
): Promise<void> {
  try {
    // Without the lock, two concurrent inserts can deadlock on an exclusion constraint.
    const savedSlot = await runWithSchoolLock(pool, key, client => upsertSlot(client, key, slot));
    requireFound(savedSlot, 'subject in the section');
  } catch (error) {
    if (isConstraintViolation(error, 'section_slots_do_not_overlap')) {
      throw new ConflictError('SECTION_SLOT_OVERLAP', {
        ...(await findOverlappingSlot(pool, key, slot)),
      });
    }
    if (isConstraintViolation(error, 'teacher_slots_do_not_overlap')) {
      throw new ConflictError('TEACHER_SLOT_OVERLAP', {
        ...(await findOverlappingSlot(pool, key, slot)),
      });
    }
    throw error;
  }
}
