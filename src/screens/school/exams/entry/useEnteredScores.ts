import type { GradeScale, ScoresByStudentId } from '@riwaq/core';
import { useWatch } from 'react-hook-form';
import type { AppForm } from '../../../../hooks/useAppForm';

export interface MarksFormProps extends GradeScale {
  form: AppForm<ScoresByStudentId>;
  maxMarks: number;
}

export function isScoreInRange(
  score: number | null | undefined,
  maxMarks: number,
): score is number {
  return typeof score === 'number' && score >= 0 && score <= maxMarks;
}

/** The form's current scores, without blanks and invalid entries. */
export function useEnteredScores({ form, maxMarks }: MarksFormProps): number[] {
  const scores = useWatch({ control: form.control });
  return Object.values(scores).filter(score => isScoreInRange(score, maxMarks));
}
