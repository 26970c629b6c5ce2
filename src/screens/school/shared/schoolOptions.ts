import { formatSectionName, type SchoolSection, type SectionOccupancy } from '@riwaq/core';
import { t } from 'i18next';
import type { Option } from '../../../types/option';

/** For terms, programs, classes, subjects, teachers or a roster. */
export function toNamedOptions(records: readonly { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export function toSectionOptions(sections: readonly SchoolSection[]): Option<string>[] {
  return sections.map(section => ({
    value: section.id,
    label: formatSectionName(section),
    description: t('students.studentCount', { count: section.studentCount }),
  }));
}

export function describeFreeSeats({ capacity, studentCount }: SectionOccupancy): string {
  return studentCount < capacity
    ? t('school.seats.free', { count: capacity - studentCount })
    : t('school.seats.full');
}
