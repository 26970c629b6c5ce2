import {
  calculateAverageScore,
  formatPassage,
  type Assignment,
  type AssignmentSummary,
  type Language,
} from '@riwaq/core';
import { t } from 'i18next';
import { joinDetails } from '../../../utils/joinDetails';
import { formatScore } from '../shared/formatScore';

/** "Al-Mulk 1–12", or the subject's name. */
export function formatAssignmentTitle(
  { passage, subjectName }: Assignment,
  language: Language,
): string {
  return passage ? formatPassage(passage, language) : (subjectName ?? '');
}

/** "Daily lesson" */
export function describeCycle({ kind, cycle }: Assignment): string {
  return t(`lessons.cycleNames.${kind}.${cycle}`);
}

/** "10 marks · 0.5 off per mistake" */
export function describeScoring({ fullMarks, deductPerMistake }: Assignment): string {
  return joinDetails(
    t('lessons.markCount', { count: fullMarks }),
    t('lessons.deduction', { deductPerMistake }),
  );
}

/** "6 of 18 marked" */
export function describeProgress({ markedCount, studentCount }: AssignmentSummary): string {
  return t('lessons.markedOf', { markedCount, studentCount });
}

/** "Average 8.5 / 10", once somebody is marked. */
export function describeAverage({
  totalScore,
  markedCount,
  fullMarks,
}: AssignmentSummary): string | undefined {
  if (markedCount === 0) {
    return undefined;
  }
  const score = calculateAverageScore(
    { score: totalScore, maxMarks: markedCount * fullMarks },
    fullMarks,
  );
  return t('lessons.averageScore', { score: formatScore({ score, maxMarks: fullMarks }) });
}
