import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { useGetStudentLessonSummaryQuery } from '../../../../services/assignmentsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { UpcomingAssignmentRow } from './UpcomingAssignmentRow';

/** What a student has to prepare. Loads its own data, and renders nothing until it has. */
export function UpcomingAssignments(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const assignments = useGetStudentLessonSummaryQuery(studentKey).currentData?.upcomingAssignments;
  if (!assignments) {
    return null;
  }
  return (
    <Section title={t('lessons.upcoming.title')}>
      <RowGroup>
        {assignments.map(assignment => (
          <UpcomingAssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {assignments.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('lessons.upcoming.emptyTitle')}
            subtitle={t('lessons.upcoming.emptyMessage')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
