import { findGrade } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../../components/charts/BarChart';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { useEnteredScores, type MarksFormProps } from './useEnteredScores';

export function GradeDistribution(formProps: MarksFormProps): ReactNode {
  const { t } = useTranslation();
  const { grades, maxMarks } = formProps;
  const letters = useEnteredScores(formProps).map(
    score => findGrade({ score, maxMarks, grades })?.letter,
  );
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('exams.entry.distribution')}
      </AppText>
      <BarChart
        accessibilityLabel={t('exams.entry.distribution')}
        formatValue={String}
        bars={grades.map(grade => ({
          name: grade.letter,
          label: grade.letter,
          value: letters.filter(letter => letter === grade.letter).length,
        }))}
      />
    </Card>
  );
}
