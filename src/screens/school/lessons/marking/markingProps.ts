import type { Assignment } from '@riwaq/core';
import type { StudentMarking } from './useMarkingSession';

export interface MarkingProps {
  assignment: Assignment;
  marking: StudentMarking;
}
