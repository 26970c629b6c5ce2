import type { Assignment, AssignmentInput, AssignmentKey, TeachingSection } from '@riwaq/core';
import type { DefaultValues } from 'react-hook-form';

/** The form keeps the fields of both kinds, so that switching between them loses nothing. */
export function toFormValues({
  passage,
  subjectId,
  ...assignment
}: Partial<Assignment>): DefaultValues<AssignmentInput> {
  const values = {
    kind: assignment.kind ?? 'quran',
    sectionId: assignment.sectionId ?? '',
    cycle: assignment.cycle ?? 'daily',
    passage: passage ?? { surah: undefined, ayahFrom: 1, ayahTo: 1 },
    subjectId: subjectId ?? '',
    description: assignment.description ?? '',
    fullMarks: assignment.fullMarks ?? 10,
    deductPerMistake: assignment.deductPerMistake ?? 0.5,
    dueDate: assignment.dueDate,
  };
  return values;
}

/** The assignment as the server will return it once `input` is saved. */
export function buildAssignmentFromInput(
  { organizationId, assignmentId }: AssignmentKey,
  input: AssignmentInput,
  section: TeachingSection | undefined,
): Assignment {
  const subjectId = input.kind === 'standard' ? input.subjectId : null;
  return {
    ...input,
    id: assignmentId,
    organizationId,
    className: section?.className ?? '',
    sectionName: section?.sectionName ?? '',
    passage: input.kind === 'quran' ? input.passage : null,
    subjectId,
    subjectName: section?.subjects.find(subject => subject.id === subjectId)?.name ?? null,
  };
}
