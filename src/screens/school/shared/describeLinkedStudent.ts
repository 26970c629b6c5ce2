import { formatSectionName, type LinkedStudent } from '@riwaq/core';
import { t } from 'i18next';
import { joinDetails } from '../../../utils/joinDetails';

/** "Aisha Mansour · Hifz 2 · Section A", or "Aisha Mansour · Graduated". */
export function describeLinkedStudent(student: LinkedStudent): string {
  const { name, status } = student;
  return joinDetails(
    name,
    status === 'active' ? formatSectionName(student) : t(`students.statuses.${status}`),
  );
}
