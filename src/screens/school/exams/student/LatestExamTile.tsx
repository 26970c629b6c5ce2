import { calculateScoreTotal, findGrade, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../../components/common/StatisticTile';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { useGetStudentMarksQuery } from '../../../../services/examsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';

/** For the family's home: the overall grade of the latest exam, linked to the marks page. */
export function LatestExamTile(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const { currentData, isError } = useGetStudentMarksQuery(studentKey);
  if (!currentData && !isError) {
    return <BlocksPlaceholder heights={[70]} />;
  }
  const { exams = [], grades = [] } = currentData ?? {};
  const [exam] = exams;
  const total =
    exam &&
    calculateScoreTotal(
      exam.marks.map(mark => mark.score),
      exam.maxMarks,
    );
  const value = total && (findGrade({ ...total, grades })?.letter ?? formatPercentage(total));
  return (
    <StatisticTile
      icon="star-outline"
      value={value ?? '–'}
      label={exam?.name ?? t('exams.marks')}
      to={{ screen: 'FamilyMarks', params: { organizationId: studentKey.organizationId } }}
    />
  );
}
