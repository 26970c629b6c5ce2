import {
  getNextOwnPassage,
  type AssignmentResult,
  type AssignmentResultInput,
  type MarkingSheet,
  type PreviousResult,
  type RosterStudent,
} from '@riwaq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../../hooks/useOverlays';
import { useWrite } from '../../../../hooks/useWrite';
import { describeError } from '../../../../i18n/describeError';
import { setAssignmentResult } from '../../../../services/assignmentsApi';

const FLAWLESS_RESULT = { mistakeCount: 0, behaviour: 'good', note: '' } as const;

/** What the teacher has changed and not saved. */
type ResultDraft = Partial<AssignmentResultInput>;

export interface StudentMarking {
  student: RosterStudent;
  values: AssignmentResultInput;
  previousResult: PreviousResult | undefined;
  /** False until the teacher counts mistakes or chooses a behaviour. Until then there is no score. */
  isHeard: boolean;
  hasSavedResult: boolean;
  updateValues: (changes: ResultDraft) => void;
  saveAndAdvance: () => void;
  skipStudent: () => void;
  discardDraft: () => void;
}

export interface MarkingSession {
  /** Undefined once the end of the roster is reached. */
  marking: StudentMarking | undefined;
  unsavedStudentIds: string[];
  /** Those without a result, or with unsaved changes, in roster order. */
  remainingStudents: RosterStudent[];
  selectStudent: (studentId: string) => void;
}

/** Keeps a draft for each student, so moving between students loses no count. */
export function useMarkingSession(
  { assignment, students, results, previousResults }: MarkingSheet,
  initialStudentId: string | undefined,
): MarkingSession {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  const [drafts, setDrafts] = useState<Record<string, ResultDraft | undefined>>({});
  const findResult = (studentId: string): AssignmentResult | undefined =>
    results.find(result => result.studentId === studentId);
  const isRemaining = ({ id }: RosterStudent): boolean =>
    !findResult(id) || drafts[id] !== undefined;
  const [selectedId, setSelectedId] = useState(
    () => (students.find(({ id }) => id === initialStudentId) ?? students.find(isRemaining))?.id,
  );

  function createMarking(student: RosterStudent): StudentMarking {
    const draft = drafts[student.id];
    const savedResult = findResult(student.id);
    const previousResult = previousResults.find(result => result.studentId === student.id);
    const { mistakeCount, behaviour, note, ownPassage } = savedResult ?? {
      ...FLAWLESS_RESULT,
      ownPassage: getNextOwnPassage(previousResult),
    };
    const values = { mistakeCount, behaviour, note, ownPassage, ...draft };

    const updateValues = (changes: ResultDraft): void =>
      setDrafts(current => ({ ...current, [student.id]: { ...current[student.id], ...changes } }));
    const discardDraft = (): void =>
      setDrafts(current => ({ ...current, [student.id]: undefined }));
    const skipStudent = (): void =>
      setSelectedId(students.slice(students.indexOf(student) + 1).find(isRemaining)?.id);

    function restoreRefusedResult(error: unknown): void {
      updateValues(values);
      showSnackbar({
        isError: true,
        message: t('lessons.marking.refused', { name: student.name, reason: describeError(error) }),
        action: { label: t('common.view'), onPress: () => setSelectedId(student.id) },
      });
    }

    return {
      student,
      values,
      previousResult,
      isHeard: (savedResult ?? draft?.mistakeCount ?? draft?.behaviour) !== undefined,
      hasSavedResult: savedResult !== undefined,
      updateValues,
      discardDraft,
      skipStudent,
      saveAndAdvance() {
        // Not awaited, so that a weak signal does not hold up the next student.
        sendWrite(setAssignmentResult(assignment, student, values)).catch(restoreRefusedResult);
        discardDraft();
        skipStudent();
      },
    };
  }

  const selectedStudent = students.find(({ id }) => id === selectedId);
  return {
    marking: selectedStudent && createMarking(selectedStudent),
    unsavedStudentIds: Object.keys(drafts).filter(id => drafts[id]),
    remainingStudents: students.filter(isRemaining),
    selectStudent: setSelectedId,
  };
}
