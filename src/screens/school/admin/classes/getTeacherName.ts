import type { SchoolStructure } from '@riwaq/core';
import { t } from 'i18next';

export function getTeacherName({ teachers }: SchoolStructure, teacherId: string | null): string {
  return teachers.find(teacher => teacher.id === teacherId)?.name ?? t('school.noTeacher');
}
