import { countEnrolledStudents, type SchoolClass, type SchoolStructure } from '@riwaq/core';
import { t } from 'i18next';
import { joinDetails } from '../../../../utils/joinDetails';
import { listClassSections } from './listClassSections';

/** "Hifz · 33 students" */
export function describeClass(school: SchoolStructure, schoolClass: SchoolClass): string {
  return joinDetails(
    school.programs.find(program => program.id === schoolClass.programId)?.name,
    t('students.studentCount', {
      count: countEnrolledStudents(listClassSections(school, schoolClass)),
    }),
  );
}
