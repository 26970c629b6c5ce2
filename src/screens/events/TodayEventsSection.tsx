import { isEventActive } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { useCurrentUser, useIsSignedIn } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { EventRow } from './EventRow';
import { useTodayEvents } from './useEventQueries';

const MAX_ROW_COUNT = 3;

function TodayEventRows(): ReactNode {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = useTodayEvents();
  const homeMosqueId = useCurrentUser()?.homeMosqueId;
  const now = useNow();
  const events = currentData?.pages
    .flatMap(page => page.items)
    .filter(event => isEventActive(event, now));

  if (!events) {
    return error && !isFetching ? (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message={t('events.today.unavailable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <LoadingPlaceholder count={1} />
    );
  }
  return (
    <RowGroup>
      {events.slice(0, MAX_ROW_COUNT).map(event => (
        <EventRow
          key={event.id}
          event={event}
          hasHostLine={event.organizationId !== homeMosqueId}
        />
      ))}
      {events.length === 0 && (
        <ListRow
          icon="calendar-today-outline"
          tone="neutral"
          title={t('events.today.emptyTitle')}
          subtitle={t('events.today.emptyMessage')}
        />
      )}
    </RowGroup>
  );
}

/** For Home. Shows nothing to a guest. */
export function TodayEventsSection(): ReactNode {
  const { t } = useTranslation();
  return useIsSignedIn() ? (
    <Section
      title={t('events.today.title')}
      action={{ label: t('events.all'), to: { screen: 'Events' } }}
    >
      <TodayEventRows />
    </Section>
  ) : null;
}
