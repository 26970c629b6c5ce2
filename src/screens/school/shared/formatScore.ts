import type { ScoreRatio } from '@riwaq/core';
import { t } from 'i18next';

/** "8 / 10" */
export function formatScore({ score, maxMarks }: ScoreRatio): string {
  return t('exams.scoreOutOf', { score, maxMarks });
}
