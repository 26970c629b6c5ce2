import type { SectionRights } from '../school/sectionRights';

export function canReadRegister(rights: SectionRights, subjectId: string | null): boolean {
  return subjectId ? rights.readableSubjectIds.includes(subjectId) : rights.canTakeDailyAttendance;
}

export function canRecordRegister(rights: SectionRights, subjectId: string | null): boolean {
  return subjectId
    ? rights.recordableSubjectIds.includes(subjectId)
    : rights.canTakeDailyAttendance;
}
