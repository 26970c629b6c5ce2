import {
  buildPath,
  EVENT_PATHS,
  EVENT_PERIODS,
  type CommunityEvent,
  type EventPeriod,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { SearchField } from '../../../components/common/SearchField';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchesState } from '../../../components/states/NoMatchesState';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useListEventsInfiniteQuery } from '../../../services/eventsApi';
import { EventMenuSheet } from './EventMenuSheet';
import { ManagedEventTable } from './ManagedEventTable';

export function ManageEventsScreen({ route }: RouteScreenProps<'ManageEvents'>): ReactNode {
  const { organizationId } = route.params;
  const { t } = useTranslation();
  const { organizationName, listingStatus } = useMembership(organizationId);
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [typedText, setTypedText] = useState('');
  const [menuEvent, setMenuEvent] = useState<CommunityEvent | null>(null);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useListEventsInfiniteQuery({
    url: buildPath(EVENT_PATHS.managedList, { organizationId }),
    params: { period, searchText },
  });

  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('events.form.newTitle'),
    to: { screen: 'NewEvent', params: { organizationId } },
  };
  const emptyState = searchText ? (
    <NoMatchesState />
  ) : (
    <EmptyState
      icon="calendar-plus-outline"
      title={t(`events.manage.empty.${period}.title`)}
      message={t(`events.manage.empty.${period}.message`)}
      action={addAction}
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={t('events.manage.title')}
      subtitle={organizationName}
      actions={[{ ...addAction, isPrimary: true }]}
      toolbar={
        <Grid wideColumnCount={2}>
          <SegmentedControl
            accessibilityLabel={t('events.title')}
            options={EVENT_PERIODS.map(value => ({ value, label: t(`events.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
          <SearchField
            value={typedText}
            onChange={setTypedText}
            placeholder={t('events.manage.search')}
          />
        </Grid>
      }
    >
      {listingStatus !== 'listed' && (
        <Notice tone="warning" message={t('events.manage.notListed')} />
      )}
      <ManagedEventTable query={query} emptyState={emptyState} onSelect={setMenuEvent} />
      {menuEvent && <EventMenuSheet event={menuEvent} onClose={() => setMenuEvent(null)} />}
    </Screen>
  );
}
