import { buildPath, EVENT_PATHS, type CommunityEvent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { QueryView } from '../../../components/states/QueryView';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { useListEventsInfiniteQuery } from '../../../services/eventsApi';
import { EventMenuSheet } from '../../events/admin/EventMenuSheet';
import { EventRow } from '../../events/EventRow';

const MAX_EVENT_COUNT = 3;

export function NextEventsSection({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const [menuEvent, setMenuEvent] = useState<CommunityEvent | null>(null);
  const query = useListEventsInfiniteQuery({
    url: buildPath(EVENT_PATHS.managedList, { organizationId }),
  });
  const events = query.currentData?.pages[0]?.items.slice(0, MAX_EVENT_COUNT) ?? [];

  return (
    <Section
      title={t('profile.overview.events.title')}
      action={{
        label: t('profile.overview.events.add'),
        to: { screen: 'NewEvent', params: { organizationId } },
      }}
    >
      <QueryView isCompact query={query}>
        {() => (
          <RowGroup>
            {events.length === 0 && (
              <ListRow
                icon="calendar-blank-outline"
                tone="neutral"
                title={t('events.manage.empty.upcoming.title')}
                subtitle={t('events.manage.empty.upcoming.message')}
              />
            )}
            {events.map(event => (
              <EventRow
                key={event.id}
                event={event}
                actions={null}
                onPress={() => setMenuEvent(event)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {menuEvent && <EventMenuSheet event={menuEvent} onClose={() => setMenuEvent(null)} />}
    </Section>
  );
}
