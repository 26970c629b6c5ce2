import { isEventActive, type CommunityEvent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import type { ButtonProps } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { LIST_PANE_WIDTH } from '../../components/layout/SplitView';
import { usePagingProps } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { SplitViewPlaceholder } from '../../components/states/SplitViewPlaceholder';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { useListBookmarkedEventsQuery } from '../../services/eventsApi';
import { EventBanner } from './EventBanner';
import { EventBrowser } from './EventBrowser';
import { NearbyEvents } from './NearbyEvents';
import { useTodayEvents } from './useEventQueries';

const LIST_NAMES = ['today', 'nearby', 'bookmarks'] as const;
type ListName = (typeof LIST_NAMES)[number];

/** The event with the most interest that is neither cancelled nor over. */
function FeaturedEvent({ events }: { events: readonly CommunityEvent[] }): ReactNode {
  const now = useNow();
  const [event] = events
    .filter(candidate => isEventActive(candidate, now))
    .sort((first, second) => second.interestedCount - first.interestedCount);
  return event ? (
    <AnimatedPressable
      pressedScale={0.98}
      to={{ screen: 'EventDetail', params: { eventId: event.id } }}
    >
      <EventBanner event={event} />
    </AnimatedPressable>
  ) : null;
}

function TodayEvents({ emptyAction }: { emptyAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useTodayEvents();
  const pagingProps = usePagingProps(query);
  const header = isWide ? undefined : <FeaturedEvent events={pagingProps.items} />;
  const emptyState = (
    <EmptyState
      icon="calendar-today-outline"
      title={t('events.today.emptyTitle')}
      message={t('events.today.emptyMessage')}
      action={emptyAction}
    />
  );
  return (
    <QueryView query={query} placeholder={<SplitViewPlaceholder listShape="rows" />}>
      {() => <EventBrowser {...pagingProps} header={header} emptyState={emptyState} />}
    </QueryView>
  );
}

function BookmarkedEvents({ emptyAction }: { emptyAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const query = useListBookmarkedEventsQuery();
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title={t('events.bookmarks.emptyTitle')}
      message={t('events.bookmarks.emptyMessage')}
      action={emptyAction}
    />
  );
  return (
    <QueryView query={query} placeholder={<SplitViewPlaceholder listShape="rows" />}>
      {events => (
        <EventBrowser
          items={events.filter(event => event.isBookmarked)}
          onRefresh={query.refetch}
          emptyState={emptyState}
        />
      )}
    </QueryView>
  );
}

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [listName, setListName] = useState<ListName>('today');
  const emptyAction = { label: t('events.seeNearby'), onPress: () => setListName('nearby') };

  return (
    <Screen
      isScrollable={false}
      title={t('events.title')}
      actions={[{ icon: 'car-outline', label: t('carpool.title'), to: { screen: 'Carpool' } }]}
      toolbar={
        <View style={isWide && styles.wideToolbar}>
          <SegmentedControl
            accessibilityLabel={t('events.title')}
            options={LIST_NAMES.map(value => ({ value, label: t(`events.${value}.label`) }))}
            value={listName}
            onChange={setListName}
          />
        </View>
      }
    >
      {listName === 'today' && <TodayEvents emptyAction={emptyAction} />}
      {listName === 'nearby' && <NearbyEvents />}
      {listName === 'bookmarks' && <BookmarkedEvents emptyAction={emptyAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ wideToolbar: { maxWidth: LIST_PANE_WIDTH } });
