import { countEnrolledStudents, type SchoolClass, type SchoolStructure } from '@riwaq/core';
import { t } from 'i18next';
import { joinDetails } from '../../../../utils/joinDetails';

/** "Hifz · 33 students" */
export function describeClass(school: SchoolStructure, { id, programId }: SchoolClass): string {
  const sections = school.sections.filter(section => section.classId === id);
  return joinDetails(
    school.programs.find(program => program.id === programId)?.name,
    t('students.studentCount', { count: countEnrolledStudents(sections) }),
  );
}
