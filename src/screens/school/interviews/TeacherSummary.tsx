import type { StudentSummary, Teacher } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { joinDetails } from '../../../utils/joinDetails';
import { PersonSummary } from '../shared/PersonSummary';

interface TeacherSummaryProps {
  organizationId: string;
  student: StudentSummary;
  teacher: Teacher;
}

/** Names the teacher and what they teach `student`. */
export function TeacherSummary({
  organizationId,
  student,
  teacher,
}: TeacherSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { sections = [], subjects = [] } = useGetSchoolQuery(organizationId).currentData ?? {};
  const isClassTeacher = sections.some(
    ({ id, classTeacherId }) => id === student.sectionId && classTeacherId === teacher.id,
  );
  const subjectNames = subjects
    .filter(({ classId, teacherId }) => classId === student.classId && teacherId === teacher.id)
    .map(subject => subject.name);
  const description = joinDetails(isClassTeacher && t('interviews.classTeacher'), ...subjectNames);
  return (
    <PersonSummary name={teacher.name} description={description || t('common.roles.teacher')} />
  );
}
