import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Flex';
import { Section } from '../../../components/layout/Section';
import { QueryView } from '../../../components/states/QueryView';
import type { Destination } from '../../../navigation/routeTypes';
import { useListStudentActivityInfiniteQuery } from '../../../services/dashboardApi';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { groupByDate } from '../shared/groupByDate';
import { useSchoolToday } from '../shared/useSchoolToday';
import { ActivityDay } from './ActivityDay';

interface RecentActivitySectionProps extends StudentKey {
  entryCount: number;
  /** The screen with the whole timeline. */
  to: Destination;
}

export function RecentActivitySection({
  entryCount,
  to,
  ...studentKey
}: RecentActivitySectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(studentKey.organizationId);
  const query = useListStudentActivityInfiniteQuery(studentKey);
  const entries = query.currentData?.pages[0]?.items.slice(0, entryCount) ?? [];

  return (
    <Section
      title={t('dashboard.activity.recent')}
      action={{ label: t('dashboard.all'), accessibilityLabel: t('dashboard.activity.all'), to }}
    >
      <QueryView query={query} isCompact>
        {() =>
          entries.length === 0 ? (
            <RowGroup>
              <ListRow
                icon="timeline-clock-outline"
                tone="neutral"
                title={t('dashboard.activity.emptyTitle')}
                subtitle={t('dashboard.activity.emptyMessage')}
              />
            </RowGroup>
          ) : (
            <Column gap={0}>
              {groupByDate(entries, entry => entry.date).map(day => (
                <ActivityDay key={day.date} {...day} today={today} />
              ))}
            </Column>
          )
        }
      </QueryView>
    </Section>
  );
}
