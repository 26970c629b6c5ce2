import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { Column } from '../../components/layout/Flex';
import { usePagingProps } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import type { OrganizationParams } from '../../navigation/routeTypes';
import { EventRow } from './EventRow';
import { useUpcomingEvents } from './useEventQueries';

/** An organization's upcoming events, for use inside a scroll view. Guests can see it. */
export function OrganizationEventsSection({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const query = useUpcomingEvents(organizationId);
  const { items: events, footer } = usePagingProps(query);

  return (
    <QueryView isCompact query={query}>
      {() =>
        events.length > 0 ? (
          <Column gap={0}>
            <RowGroup>
              {events.map(event => (
                <EventRow key={event.id} event={event} />
              ))}
            </RowGroup>
            {footer}
          </Column>
        ) : (
          <EmptyState
            isCompact
            icon="calendar-blank-outline"
            title={t('events.upcoming.emptyTitle')}
            message={t('events.upcoming.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
}
