import { getEventStatus, type CommunityEvent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type TableColumn } from '../../../components/lists/DataTable';
import { usePagingProps, type PagedQueryState } from '../../../components/lists/PagedList';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { EventRow } from '../EventRow';
import { EventStatusLabel } from '../EventStatusLabel';

interface ManagedEventTableProps {
  query: PagedQueryState<CommunityEvent>;
  emptyState: ReactNode;
  onSelect: (event: CommunityEvent) => void;
}

export function ManagedEventTable({
  query,
  emptyState,
  onSelect,
}: ManagedEventTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormatters();
  const pagingProps = usePagingProps(query);
  const now = useNow();

  const columns: TableColumn<CommunityEvent>[] = [
    { title: t('events.event'), flex: 2.6, renderCell: event => event.title },
    {
      title: t('events.manage.when'),
      flex: 2,
      renderCell: event => formatInstant(event.startsAt, event.timeZone),
    },
    { title: t('events.manage.where'), flex: 1.8, renderCell: event => event.venue },
    {
      title: t('events.manage.repeats'),
      renderCell: event => (event.isWeekly ? t('events.weekly') : ''),
    },
    { title: t('events.interested'), renderCell: event => formatNumber(event.interestedCount) },
    {
      title: t('events.manage.status'),
      flex: 1.4,
      renderCell: event => <EventStatusLabel status={getEventStatus(event, now)} />,
    },
  ];

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {() => (
        <DataTable
          {...pagingProps}
          columns={columns}
          getKey={event => event.id}
          getRowAction={event => ({ onPress: () => onSelect(event) })}
          renderPhoneRow={event => (
            <EventRow event={event} actions={null} onPress={() => onSelect(event)} />
          )}
          emptyState={emptyState}
        />
      )}
    </QueryView>
  );
}
