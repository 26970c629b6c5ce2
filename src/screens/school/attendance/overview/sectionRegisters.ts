import {
  canRecordRegister,
  getTeachingRights,
  isSameRegister,
  isSectionMeetingDate,
  listEnrolledStudents,
  listSlotOccurrences,
  type AttendanceCounts,
  type CalendarDate,
  type RegisterKey,
  type TakenRegister,
  type TeachingSchool,
  type TeachingSection,
  type WallClockTime,
} from '@riwaq/core';
import { listRegisterOptions } from '../registerOptions';

export interface DayRegister {
  key: RegisterKey;
  name: string;
  /** The start of the subject's first lesson on the date. */
  startTime: WallClockTime | undefined;
  /** Undefined until it has been taken. */
  counts: AttendanceCounts | undefined;
}

export interface SectionRegisters {
  section: TeachingSection;
  studentCount: number;
  isMeetingDate: boolean;
  /** The daily register first, then the subjects in time order. */
  registers: DayRegister[];
  /** Those of the first register that has been taken. */
  counts: AttendanceCounts | undefined;
}

function listDayRegisters(
  school: TeachingSchool,
  section: TeachingSection,
  date: CalendarDate,
  takenRegisters: TakenRegister[],
): DayRegister[] {
  const rights = getTeachingRights(school, section, date);
  const slots = listSlotOccurrences(school, date).filter(slot => slot.sectionId === section.id);
  const registers = listRegisterOptions(rights, section.subjects).map(
    ({ value: subjectId, label }) => {
      const key = { organizationId: school.organizationId, sectionId: section.id, subjectId, date };
      return {
        key,
        name: label,
        startTime: slots.find(slot => slot.subjectId === subjectId)?.startTime,
        counts: takenRegisters.find(register => isSameRegister(register, key))?.counts,
      };
    },
  );
  const hasTimetable = school.slots.some(slot => slot.sectionId === section.id);
  const isDue = ({ key, startTime }: DayRegister): boolean =>
    canRecordRegister(rights, key.subjectId) && (startTime !== undefined || !hasTimetable);
  // The first register always stays, because its sheet leads to those of the other subjects.
  return registers
    .filter((register, index) => index === 0 || register.counts || isDue(register))
    .sort((first, second) => (first.startTime ?? '').localeCompare(second.startTime ?? ''));
}

/** The sections that the user may read on `date`, each with the registers that are due or taken. */
export function listSectionRegisters(
  school: TeachingSchool,
  date: CalendarDate,
  takenRegisters: TakenRegister[],
): SectionRegisters[] {
  return school.sections
    .filter(section => getTeachingRights(school, section, date).canReadRoster)
    .map(section => {
      const registers = listDayRegisters(school, section, date, takenRegisters);
      return {
        section,
        studentCount: listEnrolledStudents(section, date).length,
        isMeetingDate: isSectionMeetingDate(school, section.id, date),
        registers,
        counts: registers.find(register => register.counts)?.counts,
      };
    });
}
