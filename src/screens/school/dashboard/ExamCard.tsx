import { formatPercentage, type ExamStatistics } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { FigureCard } from './FigureCard';

interface ExamCardProps {
  params: OrganizationParams;
  exam: ExamStatistics;
}

export function ExamCard({ params, exam }: ExamCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate, formatNumber } = useFormatters();
  return (
    <FigureCard
      label={t('dashboard.exams.average', { name: exam.name })}
      value={formatPercentage(exam.total)}
      badge={<StatusLabel label={formatRecordDate(exam.date)} />}
      to={{ screen: 'Exam', params: { ...params, examId: exam.id } }}
    >
      <BarChart
        accessibilityLabel={t('dashboard.exams.byGrade')}
        plotHeight={96}
        formatValue={formatNumber}
        bars={exam.gradeFrequencies.map(({ letter, markCount }) => ({
          name: letter,
          label: letter,
          value: markCount,
        }))}
      />
    </FigureCard>
  );
}
