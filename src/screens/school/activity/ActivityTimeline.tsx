import type { ActivityKind } from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Flex';
import { usePagingProps } from '../../../components/lists/PagedList';
import { VirtualList } from '../../../components/lists/VirtualList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { useListStudentActivityInfiniteQuery } from '../../../services/dashboardApi';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { groupByDate } from '../shared/groupByDate';
import { useSchoolToday } from '../shared/useSchoolToday';
import { ActivityDay } from './ActivityDay';
import { ActivityFilter } from './ActivityFilter';

/** A student's whole timeline, filtered by kind. Scrolls by itself. */
export function ActivityTimeline({ organizationId, studentId }: StudentKey): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useSchoolToday(organizationId);
  const [filterValue, setFilterValue] = useState<ActivityKind | null>(null);
  const kind = filterValue ?? undefined;
  const query = useListStudentActivityInfiniteQuery({ organizationId, studentId, kind });
  const { items, ...pagingProps } = usePagingProps(query);
  const days = useMemo(() => groupByDate(items, entry => entry.date), [items]);

  const emptyState = (
    <EmptyState
      icon="timeline-clock-outline"
      title={t('dashboard.activity.emptyTitle')}
      message={t(kind ? 'dashboard.activity.noneOfKind' : 'dashboard.activity.emptyMessage')}
      action={
        kind && { label: t('dashboard.activity.showAll'), onPress: () => setFilterValue(null) }
      }
    />
  );

  return (
    <Column isExpanded gap={isWide ? 32 : 12} style={isWide && { flexDirection: 'row' }}>
      <ActivityFilter
        organizationId={organizationId}
        value={filterValue}
        onChange={setFilterValue}
      />
      <Column key={filterValue} isExpanded>
        <QueryView query={query}>
          {() => (
            <VirtualList
              {...pagingProps}
              appearance="plain"
              items={days}
              getKey={day => day.date}
              renderItem={day => <ActivityDay {...day} today={today} />}
              emptyState={emptyState}
            />
          )}
        </QueryView>
      </Column>
    </Column>
  );
}
