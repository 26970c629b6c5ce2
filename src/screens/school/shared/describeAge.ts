import { calculateAge, type CalendarDate } from '@riwaq/core';
import { t } from 'i18next';

export function describeAge(dateOfBirth: CalendarDate | null, today: CalendarDate): string | null {
  return dateOfBirth && t('students.age', { age: calculateAge(dateOfBirth, today) });
}
