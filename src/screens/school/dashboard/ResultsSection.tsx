import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { AssignmentsCard } from './AssignmentsCard';
import type { DashboardProps } from './dashboardProps';
import { ExamCard } from './ExamCard';
import { EmptyChart, FigureCard } from './FigureCard';

export function ResultsSection({ params, dashboard }: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const { exams } = dashboard;
  return (
    <Section title={t('dashboard.results')}>
      <Grid wideColumnCount={exams.length > 1 ? 3 : 2}>
        <AssignmentsCard params={params} dashboard={dashboard} />
        {exams.map(exam => (
          <ExamCard key={exam.id} params={params} exam={exam} />
        ))}
        {exams.length === 0 && (
          <FigureCard label={t('exams.title')} value="–" to={{ screen: 'Exams', params }}>
            <EmptyChart icon="clipboard-text-outline" message={t('dashboard.exams.empty')} />
          </FigureCard>
        )}
      </Grid>
    </Section>
  );
}
