import type { StudentMarks } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Grid } from '../../../../components/layout/Grid';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useGetStudentMarksQuery } from '../../../../services/examsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { MarkGroupCard } from './MarkGroupCard';
import { groupMarksByExam, groupMarksBySubject } from './markGroups';

const GROUPINGS = { exam: groupMarksByExam, subject: groupMarksBySubject };
const VIEWS = ['exam', 'subject'] as const;

export function StudentMarksView(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const query = useGetStudentMarksQuery(studentKey);
  const [view, setView] = useState<(typeof VIEWS)[number]>('exam');

  function renderMarks({ exams, grades }: StudentMarks): ReactNode {
    if (exams.length === 0) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('exams.noMarks.title')}
          message={t('exams.noMarks.message')}
        />
      );
    }
    return (
      <>
        <Grid wideColumnCount={2}>
          <SegmentedControl
            accessibilityLabel={t('exams.view')}
            options={VIEWS.map(value => ({ value, label: t(`exams.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Grid>
        <Grid wideColumnCount={2}>
          {GROUPINGS[view](exams, formatters).map(group => (
            <MarkGroupCard key={group.id} group={group} grades={grades} />
          ))}
        </Grid>
      </>
    );
  }

  return (
    <ScrollArea onRefresh={query.refetch}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
      >
        {renderMarks}
      </QueryView>
    </ScrollArea>
  );
}
