import { countEnrolledStudents, type SectionOccupancy } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { describeFreeSeats } from '../shared/schoolOptions';

/** The free seats of `sections` together. Renders nothing without a section. */
export function FreeSeatsLabel({ sections }: { sections: SectionOccupancy[] }): ReactNode {
  if (sections.length === 0) {
    return null;
  }
  const capacity = sections.reduce((total, section) => total + section.capacity, 0);
  const studentCount = countEnrolledStudents(sections);
  return (
    <StatusLabel
      tone={studentCount < capacity ? 'success' : 'warning'}
      label={describeFreeSeats({ capacity, studentCount })}
    />
  );
}
